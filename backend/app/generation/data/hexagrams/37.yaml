number: 37
name: The Family
stance: hold
picture: A fire burns in the hearth, and the warm air that rises from it is felt in every room and out in the lane.
gentle_theme: home, and the part that each person plays in caring
situation:
  - It describes life inside a close circle, where everyone has a part and a change in one is felt by all the rest.
  - This is a situation governed by house rules, most of which were never spoken and are noticed only when someone breaks one.
topics:
  relationship:
    - Between people, this can mean that parts have been handed out without discussion, so that one always plans or always soothes. A fair arrangement is one that either of you can reopen.
    - In a close bond, each person tends to bring the customs of the home they grew up in. What looks like carelessness or fuss may be another household’s idea of normal.
  work:
    - At work, this points to the handful of people you deal with daily. It may be worth seeing who does the remembering and tidying that hold the group together, and whether it is shared.
    - In working life, it often concerns the base you set out from. What you can take on in public may depend on arrangements at home that nobody counts as part of the job.
  decision:
    - In a decision, it asks who else would be living with the result. Hearing them early is different from giving them a veto, and it can replace a good deal of guessing.
    - When you are choosing, an old family part such as the sensible one or the rebel may be casting your vote. It can help to ask what you would pick without it.
  feeling:
    - Inwardly, this can be a reaction that was learned at a particular kitchen table. It may have made good sense under those rules and be less needed where you live now.
    - Emotionally, it often concerns feeling at home, which is largely knowing what to expect and being expected. A few regular rituals with the same people can supply more of that than you might think.
  other:
    - In daily life, this can bring the question back to your own four walls. A shared meal or one room put right may do more than another outing in search of answers.
    - In practical matters, it often comes down to who looks after what. A job that belongs to everyone tends to be done by nobody, or always by the same person.
counsel:
  - The hexagram puts its weight on whoever tends the centre, and that tending deserves to be steady, valued and supported in turn.
  - The old advice is to say only what has something behind it, and to be much the same person from day to day.
unchanging: Everyone may be so settled in their parts that the first step is simply to notice which one is yours.
relating:
  - Underneath, this may be about where you belong, and what you take to be the price of your place there.
  - In the background there may be the voices of a household, past or present, with its own idea of how things are done.
reflection:
  - Which unspoken rule would you change if it were written down?
  - What do the people closest to you get from you on an ordinary day?
followups:
  insight: What part do I tend to play among my own people?
  action: How can I help make my closest circle a good place to be?
lines:
  - stance: advance
    image: someone setting boundaries for a new household
    theme: agreeing the ground rules early
    meaning:
      - Whatever happens the first three times tends to become the rule, whether or not anyone chose it.
      - People can relax more fully in a place where they know where the edges are.
    advice: Name one expectation that you have been treating as obvious, and check that it is shared.
    followup: Which boundary do I want understood from the start?
  - stance: hold
    image: someone at the centre of the house, seeing to the meals
    theme: tending what keeps everyone going
    meaning:
      - Work that has to be done again tomorrow leaves no monument, yet people build their days on it.
      - A spell without a project of your own can be well spent, provided that you chose it.
    advice: Do one routine act of care with full attention, and lay a place for yourself too.
    followup: How can I give my everyday care the value it deserves?
  - stance: caution
    image: one household ringing with stern words, and another with constant giggling
    theme: being clear without being harsh
    meaning:
      - An awkward, serious conversation tends to cost less than a problem that is always joked away.
      - Things let slide for too long often come out as temper, and firmness never needs to frighten.
    advice: Raise one thing that you usually make light of, at a calm moment and in a level voice.
    followup: How can I raise what I have been laughing off?
  - stance: advance
    image: someone adding to the stores of a household
    theme: building up what you hold in common
    meaning:
      - Small, regular contributions are what let a group meet a bad month without turning on itself.
      - You may be enriching the people around you in ways that no account would show.
    advice: Add one thing to the common stock this week, such as a repair, a skill or an evening.
    followup: What can I add to the life I share with others?
  - stance: advance
    image: a king coming home to his own household
    theme: leading with affection
    meaning:
      - The competence that serves you outside can keep you at arm’s length from those who love you.
      - In a sound home, people are glad to hear the key in the door, whoever holds it.
    advice: Give someone close half an hour in which you fix nothing and organise nobody.
    followup: How can I be more present with the people I love?
  - stance: hold
    image: a trusted member of the household, with a dignified bearing
    theme: living by the standard you ask for
    meaning:
      - At close quarters, people learn from what you do when you have forgotten that they are there.
      - Authority that has been earned feels restful to be near, which sets it apart from control.
    advice: Take one thing that you wish others would do, and do it yourself for a week without comment.
    followup: Where could my example say more than my reminders?
