number: 56
name: The Wanderer
stance: hold
picture: A fire travels across the mountainside, lodging a moment in each patch of grass, while the mountain stays where it has always been.
gentle_theme: feeling like a visitor in unfamiliar places
situation:
  - It describes passing through a place that belongs to other people, where nobody knows your history and you do not know the rules.
  - You may be between one home ground and the next, with only as much of your old life as you can carry.
topics:
  relationship:
    - Between people, this can mean being a guest in someone’s world, with its own language and sore spots. Asking how things are done there tends to go further than assuming.
    - In a relationship, it raises the question of whether each of you is visiting or settling. Either can be honest and warm, and hurt tends to come from mistaking one for the other.
  work:
    - At work, you may be the newcomer, the contractor or the one who never quite fits. An outsider sees things that residents miss, and is heard best when they come as questions.
    - In working life, a position can be an inn on a longer road. It is then worth attending to what is portable, such as skills, friendships and a good name.
  decision:
    - In a decision, it may help to know whether you are picking a lodging or a home. Something meant for one season does not have to pass the tests of a lifetime.
    - When you are choosing, a distant option can look simple because you have only seen it as a visitor. Someone who lives with it could tell you about the winters.
  feeling:
    - Inwardly, this can be a kind of homesickness, sometimes for a place that you have not found yet. One small ritual, kept wherever you are, can serve as a hearth.
    - As a state of mind, it can be the fatigue of always translating yourself. Where nothing is automatic, an ordinary day takes more out of you than it appears to.
  other:
    - In daily life, this can put you on unfamiliar ground, relying on people who owe you nothing. Learning a name and saying thank you may be most of the skill required.
    - In practice, it favours arrangements that are easy to pack up. A loose plan and a little in reserve often serve better than equipment for every possibility.
counsel:
  - The hexagram offers a traveller only small openings, and favours asking for little while being the same person in every town.
  - The old advice is to settle each matter carefully and soon, as fire moves on, so that no grievance travels with you.
unchanging: Being in transit may be your address for the present, and it can be lived in without a settled destination.
relating:
  - Underneath, this may be about feeling like a visitor in a place where you had hoped to feel at home.
  - In the background there may be a journey of your own, on which this matter is one stopping place among several.
reflection:
  - What do you carry that makes a strange place feel like yours?
  - What can you see here precisely because you are not a local?
followups:
  insight: What am I looking for that I have not found where I am?
  action: How can I be a good guest here and still be myself?
lines:
  - stance: caution
    image: a traveller fussing over trifles at the start of the road
    theme: letting the small annoyances go
    meaning:
      - When the large things are out of your control, it is tempting to fight over the little ones.
      - People who have only just met you may take one complaint for your whole character.
    advice: Allow for a few small losses in advance, and count them as part of the fare.
    followup: How can I deal with the worry behind my small complaints?
  - stance: seek_help
    image: a traveller at an inn, with money tucked close and a steady young servant
    theme: accepting shelter and a helping hand
    meaning:
      - Having a little of your own put by makes it easier to receive kindness without fear.
      - The most useful ally in a new place is often someone junior who knows how it runs.
    advice: Go back to one place where you were made welcome, and become a regular there.
    followup: Where can I find a dependable base for now?
  - stance: caution
    image: a traveller who has burned down the inn and lost the young servant
    gentle_image: a traveller between one lodging and the next
    theme: protecting the goodwill that shelters you
    meaning:
      - Strain collected along the road tends to be let out on whoever is nearest and most helpful.
      - Thinking of something as temporary can make you careless with it while you still need it.
    advice: Work out who has borne the brunt of your stress lately, and acknowledge it to them.
    followup: How can I repair things with someone who has helped me?
  - stance: hold
    image: a traveller with lodging, money and an axe, whose heart is still uneasy
    theme: using a shelter without calling it home
    meaning:
      - An arrangement can meet every need on your list and miss one that you never wrote down.
      - Staying ready to defend your place is tiring, even when nobody comes to challenge it.
    advice: Recall where you last felt fully off guard, and name what was there that is missing here.
    followup: What would help me feel at home as well as secure?
  - stance: advance
    image: a traveller shooting a pheasant at the cost of a single arrow
    theme: spending a little to show your skill
    meaning:
      - With few arrows, it is tempting to save them all and so never be seen to shoot.
      - Strangers have no old idea of you to overcome, so one good showing can count for much.
    advice: Choose one small sample of your best, and offer it where you would like to be known.
    followup: What could I offer that would introduce me well?
  - stance: caution
    image: a bird burning its nest, and a traveller laughing, then wailing for an ox
    gentle_image: a traveller watching a bird and thinking of home
    theme: valuing what you could not replace
    meaning:
      - The feeling of having nothing to lose usually overlooks something that has been carrying you all along.
      - Burning a bridge can be exhilarating for about as long as the flames last.
    advice: Name the plain, useful thing that you would most miss, and see to its safety today.
    followup: How can I take better care of what I have been treating lightly?
