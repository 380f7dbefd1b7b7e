number: 8
name: Holding Together
stance: seek_help
picture: Rainwater spreads over the ground, leaving no gap, and trickle finds trickle until they are running as one stream.
gentle_theme: the need for company, and the people who draw close
situation:
  - It describes a time when people are sorting themselves into who stands with whom, and your own place is part of the question.
  - The theme is mutual reliance, and the centre, whether a person or a purpose, around which it gathers.
topics:
  relationship:
    - Between people, this can be the point where liking turns into being counted on. It asks what you could promise on an ordinary tired day, and what you would want promised in return.
    - In a relationship, it looks at what the two of you gather around. A bond often feels easier when it has something at its centre besides the question of how it is going.
  work:
    - At work, this may turn more on whom you are allied with than on how well you perform alone. Such ties are usually made through small favours, before anyone needs them.
    - In working life, it can mean that a team or a partnership is taking shape. Those who come early help to set its customs, and those who come later inherit them.
  decision:
    - In a decision, each option comes with its own company. Picturing who would be around you in a typical week may clarify more than comparing the advantages.
    - When you are choosing, keeping a foot in every camp can feel like freedom. Its hidden price may be that nobody, in any of them, can quite plan around you.
  feeling:
    - Inwardly, this can be the wish to have somewhere you are expected. Unease that looks like a private flaw is sometimes just the effect of coping alone for too long.
    - Moods run between people as water does between pools. Some of what you feel may have flowed in from those nearest to you, and calm can arrive the same way.
  other:
    - In daily life, this can point to the worth of being a regular somewhere. Belonging often comes from turning up repeatedly, well before any deep conversation takes place.
    - With shared plans, it often marks the stage when everyone is waiting to see who else is in. One definite answer can be enough to bring the others.
counsel:
  - The hexagram favours joining, once you have tested your own staying power, and warns that an invitation does not keep for ever.
  - The book’s model here is the early kings, who gave each ally ground of their own and still treated them as family.
unchanging: The question may come down to who your people are, and whether they have heard that from you.
relating:
  - Underneath, this may be about wanting to know who would be beside you if you needed them.
  - In the background there may be a question of belonging, which makes a practical matter feel like a test of your place.
reflection:
  - Who can count on you, and on whom can you count?
  - Where do you feel included without having to earn it?
followups:
  insight: What holds me and the people around me together?
  action: How can I strengthen the ties that I most rely on?
lines:
  - stance: seek_help
    image: a clay jar filled to the brim with trust
    theme: approaching others in plain good faith
    meaning:
      - Trust collects a little at a time, mostly through small things done when you said they would be.
      - A connection made with no angle on it has room to bring things you never thought to ask.
    advice: Get in touch with someone when you have nothing to request.
    followup: How can I show good faith from the start?
  - stance: hold
    image: someone joining with others from within
    theme: staying yourself as you draw close
    meaning:
      - When a tie matches who you are, there is little to rehearse beforehand or recover from afterwards.
      - Wanting to be chosen can be so loud that it drowns out your own part in the choosing.
    advice: Before your next yes, take a moment alone to check that it is yours.
    followup: Which ties would I choose if I needed nobody’s approval?
  - stance: caution
    image: someone joining with people who are not fit company
    theme: reconsidering the company you keep
    meaning:
      - Poor company can dull loneliness just enough to stop you looking for better.
      - What you laugh along with in order to fit in can slowly become what you think.
    advice: Skip one gathering that you dread, and give the time to someone you miss.
    followup: How can I make room for company that is good for me?
  - stance: seek_help
    image: someone joining with those outside their own circle
    theme: reaching beyond your familiar circle
    meaning:
      - Those closest to you mostly know what you know, so the missing piece may lie further out.
      - A new allegiance can feel disloyal at first, even when it takes nothing from the old ones.
    advice: Send a short note to someone you hardly know, saying what you value in what they do.
    followup: Where might I find an ally I have not thought of?
  - stance: hold
    image: a king driving game from three sides and leaving the fourth open
    theme: letting others come of their own accord
    meaning:
      - Agreement that you had to corner someone into needs guarding ever after.
      - Being clear about what you stand for loses some people, and that is how the others find you.
    advice: Word your next invitation so that it is easy to decline.
    followup: How can I invite without pursuing?
  - stance: caution
    image: people joining together with no one at the head
    theme: finding out what has really been agreed
    meaning:
      - Where everyone assumes that somebody else is holding things together, the first strain can scatter them.
      - Leaving a bond undefined avoids one awkward talk, at the risk of leaning on what is not there.
    advice: Ask for one small, definite commitment, and see who takes it up.
    followup: What have I been treating as settled that nobody has agreed to?
