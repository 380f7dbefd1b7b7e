number: 11
name: Peace
stance: advance
picture: The sky has placed itself beneath the earth, so that warmth rises through the soil as moisture sinks, and the two meet everywhere.
gentle_theme: the relief of being able to speak and be understood
situation:
  - It describes a time of exchange, when things that usually keep to separate levels are in touch and affecting each other.
  - The theme is balance of the living kind, which looks like stillness from outside and consists of constant give and take.
topics:
  relationship:
    - Between people, this can be a spell when things can be said and heard without much armour. A subject that would be explosive in a hard month may be quite ordinary now.
    - In a relationship, it pictures each person going a little out of their way towards the other. If you are used to drama, that kind of ease can be mistaken for something missing.
  work:
    - At work, this often means that an idea and the means to carry it out are within reach of each other. Your most useful act may be to introduce them.
    - In working life, a smooth period tends to fill up with minor tasks, because nothing is forcing the major one. There may be more room for ambition than your diary suggests.
  decision:
    - In a decision, two things that you have treated as rivals may be able to feed each other. It is worth looking for the version in which both have a place.
    - When you are choosing, you may have the rare advantage of not being chased. A choice made from sufficiency can go by what you love, with less regard for what you fear.
  feeling:
    - Inwardly, this can mean head and body coming back onto speaking terms. Once you feel safe, old tiredness or sadness sometimes surfaces, simply because there is room for it at last.
    - Contentment can be oddly hard to trust after a long time of coping. Part of you may keep scanning for the catch, and need a while to learn that it can rest.
  other:
    - In daily life, petty concerns may be loosening their grip. The attention that they release can go to something you usually call too big to think about.
    - With practical plans, it suggests that asking may be easier than you have assumed. The direct route deserves a try before you build anything elaborate to get round it.
counsel:
  - The hexagram has the small leaving as the great arrives, and favours letting minor grievances go out by the same door.
  - The book’s model here is a sovereign who studies what the season is already doing, then helps it along for everyone’s benefit.
unchanging: There may be no hidden problem to find here, and learning what keeps things flowing could be the whole task.
relating:
  - Underneath, this may be about a wish for the different parts of your life to get along with each other.
  - In the background there may be a memory or an ideal of harmony, against which you are measuring the present.
reflection:
  - What would you begin if you trusted the ground under you?
  - Where are giving and receiving already in balance for you?
followups:
  insight: What is present in my life when I feel most at peace?
  action: How can I put the goodwill around me to use?
lines:
  - stance: advance
    image: one stalk of thatch grass being pulled, with others following by the roots
    theme: making the move that brings others along
    meaning:
      - A wish that feels private may be shared by several people who each think they are alone.
      - Things are linked below the surface, so one modest action may shift more than you aimed at.
    advice: Say aloud what you are about to start, and notice who leans in.
    followup: Which first move of mine would bring the most along with it?
  - stance: advance
    image: someone embracing wild places, wading a river and remembering the far away
    theme: going out to the neglected edges
    meaning:
      - Comfort tends to shrink a life to whatever is pleasant and near, unless someone keeps stretching it.
      - You may have strength to spare just now for what is untidy, inconvenient or easily forgotten.
    advice: Attend to the one person or task that has dropped furthest out of view.
    followup: What have I been leaving out because it is inconvenient?
  - stance: hold
    image: a level road coming to a slope, and a meal to be eaten
    theme: keeping your composure as the ground tilts
    meaning:
      - The first difficulty after a good run does not prove that the good run was false.
      - Trying to make a happy time permanent can use up the attention needed to have it.
    advice: Name one thing that is good today, and leave off the part about how long.
    followup: How can I enjoy what I have while knowing that things change?
  - stance: seek_help
    image: someone coming down on light wings among neighbours, with no show of wealth
    theme: dropping in without your credentials
    meaning:
      - Always being the one who is doing well can keep others at an admiring distance.
      - Where trust exists, arriving empty-handed is a compliment, since it assumes that your company is enough.
    advice: Make an informal visit or call, and bring a question in place of your news.
    followup: With whom could I drop the formalities?
  - stance: seek_help
    image: a king giving his younger sister in marriage to a humbler house
    theme: putting an alliance ahead of precedence
    meaning:
      - What looks like a step down to onlookers may be the step that connects two worlds.
      - A bond gains weight when the better placed side entrusts it with something that it values.
    advice: Where you could insist on your own way, offer the other side first choice.
    followup: What could I build with someone if status did not come into it?
  - stance: withdraw
    image: a city wall crumbling into the ditch from which it was dug
    gentle_image: an old city wall beside its ditch
    theme: drawing back to what you can tend
    meaning:
      - Things that have worked for years stop being inspected, so their wearing out can feel like an attack.
      - Fighting to restore how things were can spend the very materials that you need for rebuilding.
    advice: Narrow this week’s concerns to those that respond when you act on them.
    followup: What is still mine to look after as an old arrangement fades?
