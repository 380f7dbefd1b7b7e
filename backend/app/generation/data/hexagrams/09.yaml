number: 9
name: Small Taming
stance: hold
picture: A light wind herds clouds across the whole width of the sky, able to gather them and too slight to wring them out.
gentle_theme: the many small things that ask for patience in a day
situation:
  - It describes a strong impulse checked by something minor, where the smallness of the obstacle is half of the frustration.
  - This is a time when your influence reaches the edges of a matter, such as its tone and timing, more than its centre.
topics:
  relationship:
    - Between people, this can mean that the big conversation is not available just now. Greetings, thanks and tone of voice still are, and they shape the air in which it might happen.
    - In a relationship, one person may be eager while the other keeps applying a light brake. The hesitation often holds information, and it is easier to hear when nobody is straining against it.
  work:
    - At work, you may have a say without having the authority. A well-timed question or a tidy draft can move a decision further than an argument would.
    - In working life, it often marks a large plan held up by a form, a signature or a finishing touch. Treating that trifle as real work can take the insult out of it.
  decision:
    - In a decision, one small reservation may be restraining a great deal of eagerness. Its size is no measure of its importance, so it deserves to be spelled out.
    - When you are choosing, it asks whether an adjustment has been overlooked between changing everything and changing nothing. Altering a tenth of the arrangement can be surprisingly informative.
  feeling:
    - Inwardly, this can be like close weather, with something building that has not come out as words or tears. Irritation over trifles is often how that pressure shows.
    - A large feeling seldom takes orders, but it may respond to small handling. An open window, a slower breath or ten minutes outside can turn it a few degrees.
  other:
    - In daily life, this can be a spell when time comes only in scraps. Something given a quarter of an hour each day may get further than something awaiting a free weekend.
    - With practical plans, it often points to minor hitches, each too small to justify a change of course. A little slack in the schedule can keep them from joining up.
counsel:
  - The hexagram sees the way as open even under rainless cloud, and favours adding a little at a time over demanding a downpour.
  - The old advice is to refine how you speak and carry yourself during the times when you cannot alter much else.
unchanging: What is gathering may be too gradual to see from day to day, and easier to measure against a season ago.
relating:
  - Underneath, this may be about having less leverage than you would like over something that feels very near.
  - In the background there may be many small restraints, none worth mentioning alone, that together take up a lot of room.
reflection:
  - What small thing, repeated, would matter most here?
  - What might this slight delay be giving you time to notice?
followups:
  insight: What has been building up in me little by little?
  action: Where would a light touch serve me better than a push?
lines:
  - stance: withdraw
    image: a traveller coming back by their own road
    theme: going back to what is yours
    meaning:
      - A closed door can be a reminder that you had wandered into business that was never yours.
      - On familiar ground you need nobody’s permission to move, which can be worth more than the shortcut.
    advice: Pick up whatever you were doing before this began to preoccupy you.
    followup: Which part of this can I pursue without anyone’s permission?
  - stance: seek_help
    image: someone being drawn back by the hand
    theme: accepting a friendly tug at your sleeve
    meaning:
      - Being talked out of something can feel like weakness, though it is one of the uses of friends.
      - It is easier to change direction in company, where nobody has to feel singled out.
    advice: Go back to the person who said they were unsure, and ask what they saw.
    followup: Whose hesitation could I learn something from?
  - stance: caution
    image: spokes coming away from a cartwheel while a couple glare at each other
    gentle_image: a couple with different views of a cartwheel
    theme: easing the load before assigning blame
    meaning:
      - Frustration with an obstacle tends to land on a person, because a person can at least react.
      - Small connections are the first things to fail under hurry, and nothing rolls without them.
    advice: Describe what went wrong in one sentence that has nobody’s name in it.
    followup: How can I keep my frustration from landing on someone close?
  - stance: seek_help
    image: trust standing between someone and their dread of bloodshed
    gentle_image: trust keeping someone company through a worry
    theme: disarming a tense moment with candour
    meaning:
      - Dread feeds on guesswork, and a little plain dealing can leave it much less to live on.
      - Someone with no power to threaten can often be believed where a stronger voice would be resisted.
    advice: Choose someone you feel safe with, and begin with the part that is hardest to say.
    followup: Whom can I trust with what I am afraid of?
  - stance: seek_help
    image: neighbours tied together by trust, with wealth shared among them
    theme: linking your small means with other people’s
    meaning:
      - Several people may each be stuck for want of something that another has lying idle.
      - Owing and being owed small favours is a kind of security that self-sufficiency cannot offer.
    advice: Propose one simple swap with somebody whose position is close to yours.
    followup: What could I achieve by pooling what I have with someone?
  - stance: caution
    image: a full load after rain, under a moon one night short of full
    theme: recognising the point of enough
    meaning:
      - Long effort builds a habit of pressing that can run on after its reason has gone.
      - One more request, made just after a concession, can sour everything that was granted.
    advice: Mark what has been gained, and leave the last little piece unclaimed for now.
    followup: How can I tell that I have pressed this far enough?
