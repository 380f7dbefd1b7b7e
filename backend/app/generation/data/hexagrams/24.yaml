number: 24
name: Return
stance: advance
picture: Deep under frozen earth, on the shortest day of the year, a single pulse of thunder turns over in its sleep.
gentle_theme: the familiar things and people that you come home to
situation:
  - It describes the far point of a journey out, where the road bends and things left behind come into view again.
  - The theme is recurrence, the way that interests, people and questions go away and come round in a rhythm of their own.
topics:
  relationship:
    - Between people, this can be a first flicker of warmth after a cold spell. It tends to do better with a short, easy contact than with a full review of what went wrong.
    - In a relationship, the return in question may be to yourself. Tastes and friendships that you set aside along the way are still yours, whatever anybody else does.
  work:
    - At work, this can mean going back to what drew you in before the duties piled on top. A shelved idea may have been early more than it was wrong.
    - In working life, it often marks picking something up after a gap. The rust usually comes off faster than the skill went on, provided the first week is not made a test.
  decision:
    - In a decision, it puts going back among the respectable options. The distance that you have already walked is no evidence about whether the road is yours.
    - When you are choosing, the truest signal may be the faintest one. It often feels less like excitement than like recognising your own street.
  feeling:
    - Inwardly, this can be a brief moment of appetite or curiosity in an otherwise grey stretch. It does not have to last all day to count as real.
    - Meeting an old feeling again can seem like proof that you have got nowhere. Yet you come to it knowing more each time, including the fact that it passed before.
  other:
    - In daily life, this can point to a good habit that lapsed without your ever deciding against it. Resuming needs no ceremony, and there are no arrears to pay.
    - In practice, it may help to retrace your steps to the last point at which things made sense. The way forward often branches off from there.
counsel:
  - The hexagram treats going and coming back as one road, and lets friends arrive without anyone being blamed for the absence.
  - The book’s model here is the early kings, who closed the gates at midwinter so that the new year could begin undisturbed.
unchanging: A change of direction covers no distance at first, so facing the right way may be all there is to see.
relating:
  - Underneath, this may be about wanting to get back to a self that you remember and have missed.
  - In the background there may be a question that has come round before, and that you are meeting at a different age.
reflection:
  - What feels like coming home?
  - Which faint stirring in you could use some shelter?
followups:
  insight: What keeps calling me back?
  action: How can I begin again without rushing it?
lines:
  - stance: withdraw
    image: someone turning back before they have gone far
    theme: turning round at the first twinge
    meaning:
      - The slight sense that this is unlike you is easiest to act on before you have justified it.
      - So little has been spent that changing your mind needs only a moment of looking foolish.
    advice: Undo the most recent small thing that did not sit well with you.
    followup: What could I correct today while it is still easy?
  - stance: seek_help
    image: someone making a restful return
    theme: letting good company bring you back
    meaning:
      - You may be expecting a penance where all that is needed is to walk in and sit down.
      - Staying away can take more effort than you realise, which is why giving it up feels like rest.
    advice: Join someone who is already doing the thing, and let them set the time.
    followup: Who makes it easy for me to be as I want to be?
  - stance: caution
    image: someone returning again and again
    theme: learning where the path keeps losing you
    meaning:
      - A vow made in disgust is often so strict that it contains the next lapse.
      - Going back and forth may mean that each side offers something you need, and neither offers all.
    advice: Halve your resolution, so that it is small enough to survive a bad week.
    followup: What need takes me off course each time?
  - stance: withdraw
    image: a traveller in the middle of a crowd, turning back alone
    theme: taking your own way back
    meaning:
      - Liking your companions can hide for a long time that you do not want their destination.
      - The first steps against the flow are the loneliest, since you can see only what you are leaving.
    advice: Make one small choice this week without first finding out what the others are doing.
    followup: What do I know is right for me, even without company?
  - stance: advance
    image: someone making a wholehearted return
    theme: coming back without reservations
    meaning:
      - Keeping an excuse in reserve can be more tiring than the admission that it spares you.
      - When nobody is making you do it, turning back becomes a statement of what you value.
    advice: Say what you would now do differently, and stop before the justifying begins.
    followup: What would I recommit to with my whole heart?
  - stance: caution
    image: someone who has lost the road back, with an army ready to march
    gentle_image: a traveller asking about the road
    theme: halting before you stake any more
    meaning:
      - The more turnings you have passed, the more tempting it is to prove that the road was right.
      - A bold stroke to win everything back is how a bad month can become a bad decade.
    advice: Put the next big move on hold, and ask someone steady to help you get your bearings.
    followup: What would I admit if it cost me no pride?
