number: 27
name: Nourishment
stance: hold
picture: A mountain stays still above while thunder moves below, like an upper and a lower jaw with an open mouth between them.
gentle_theme: looking after others and being looked after yourself
situation:
  - It describes a time when appetite is the clue, and what you keep reaching for says something about what is missing.
  - The theme is supply, meaning who feeds whom, with what, and whether the flow runs in both directions.
topics:
  relationship:
    - Between people, this can mark the difference between craving someone’s attention and being fed by it. Crumbs tend to sharpen hunger, whereas real care leaves you free to think about other things.
    - In a relationship, everyday talk is the staple diet. People often serve each other what they would like themselves, so that one gets advice while hoping for comfort.
  work:
    - At work, this asks what you live on besides the pay, such as learning, company or thanks. A shortage of one is seldom made good by extra helpings of another.
    - In working life, it can mean that output has been running ahead of intake. When ideas or goodwill run thin, the cause may be an empty larder more than a lack of talent.
  decision:
    - In a decision, it suggests judging each option as daily fare. Something can be delicious to announce and still leave you underfed on an ordinary Tuesday.
    - When you are choosing, it asks which hunger is doing the shopping. After a long lack of rest, praise or company, almost anything that offers it can look like the answer.
  feeling:
    - Inwardly, this can be one need arriving dressed as another, so that loneliness feels like boredom or tiredness like gloom. The usual comfort may be missing the spot for that reason.
    - A mood often has a diet of its own, made of certain voices, screens and remembered scenes. What you say to yourself is part of what it is being fed.
  other:
    - In daily life, this points to the first and last things you take in each day. They are rarely chosen, and they can flavour all the hours in between.
    - On the practical side, this can be a question of provisions. Whatever you take on becomes another mouth to feed, with its own regular claim on your time and attention.
counsel:
  - The hexagram asks you to watch before you change anything, since what a person feeds shows what they value more truly than their claims.
  - The old advice is to mind the mouth in both directions, with care over what comes out and measure in what goes in.
unchanging: The answer may lie in something you do so regularly that you have stopped counting it as a choice.
relating:
  - Underneath, this may be about a hunger that the matter in hand has come to stand for.
  - In the background there may be a question of who looks after whom, and where your own share comes from.
reflection:
  - What leaves you fuller an hour afterwards, and what leaves you emptier?
  - Which part of you has been getting the most food lately?
followups:
  insight: What am I really hungry for?
  action: How can I take in more of what sustains me?
lines:
  - stance: caution
    image: someone putting aside their sacred tortoise to stare, jaw hanging, at another’s meal
    theme: returning to your own resources
    meaning:
      - You may have been content with your portion until the moment you saw somebody else’s.
      - An ability that comes easily is easy to abandon for one that looks better on another person.
    advice: Take a day off from one source of comparison, and use something that you already have.
    followup: How can I make more of what is already mine?
  - stance: caution
    image: someone feeding upside down, then looking to the hilltop for food
    theme: meeting a need closer to home
    meaning:
      - Hoping to be provided for can take more effort than the providing would have done.
      - Support from the wrong quarter often comes with terms that only show once you rely on it.
    advice: Take one thing that you keep hoping to be given, and supply a little of it yourself.
    followup: Which of my needs could I begin to meet for myself?
  - stance: withdraw
    image: someone turning away from the very thing that feeds them
    gentle_image: someone considering what feeds them
    theme: giving up what never satisfies
    meaning:
      - What almost satisfies can hold you for years, because the next helping always seems the one.
      - A strong enough flavour can spoil your taste for the plain things that do you good.
    advice: Put one empty comfort out of easy reach, and set something sustaining in its place.
    followup: What would help me step away from something that leaves me empty?
  - stance: seek_help
    image: a hungry tiger, staring fixed and intent
    theme: seeking out support with open appetite
    meaning:
      - Knowing exactly what you need, and showing it, makes you much easier to help.
      - Wanting something badly is different from greed when the catch is meant to be shared.
    advice: Name the person who has what this needs, whatever their standing, and make a specific request.
    followup: Whose help is worth my wholehearted pursuit?
  - stance: seek_help
    image: someone staying on the near bank of the big river, against the proper order
    theme: letting yourself be looked after
    meaning:
      - People who usually do the feeding are often the last to notice that they have run low.
      - You may have enough in you for ordinary days and not yet enough for an expedition.
    advice: Let someone take over one thing that you normally provide, and add nothing in its place.
    followup: How can I let others sustain me for a while?
  - stance: advance
    image: the one from whom the food comes, standing at the big river
    theme: accepting your part as a provider
    meaning:
      - What you know or give may have become a staple for more people than you realise.
      - Being relied on lends you reach, and it makes your own upkeep a shared concern.
    advice: Plan how you are to be replenished, and then make the larger offer you have in mind.
    followup: How can I provide for others without running dry?
