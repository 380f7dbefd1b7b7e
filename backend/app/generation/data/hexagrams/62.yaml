number: 62
name: Small Preponderance
stance: caution
picture: Thunder sounds high on the mountain, and a small bird drops beneath the weather, its call hanging in the air behind it.
gentle_theme: the small attentions that matter when big things are on your mind
situation:
  - It describes a time when small things weigh more than usual, and a word or a detail can outweigh the overall design.
  - This is a narrow pass, where you may feel rather small for what is being asked and every foothold is noticeable.
topics:
  relationship:
    - Between people, this may be no moment for the grand gesture or the talk about everything. Arriving on time, or apologising for one specific thing, can carry more.
    - In a relationship, something that looks too trivial to mention may matter a good deal to one of you. Treating it as real costs little, whoever is the one who minds.
  work:
    - At work, you may be judged just now on the spelling of a name or the promptness of a reply. People often use such things to guess at what they cannot see.
    - In working life, it favours the modest request over the sweeping proposal. A pilot or a single afternoon’s trial can pass through a gap that would stop the full scheme.
  decision:
    - In a decision, it leans towards whichever version keeps you nearest the ground. If you have to err, the error of attempting slightly too little may be the cheaper one now.
    - When you are choosing, the large question may not be answerable yet. There is often a small one inside it, about this week or a single conversation, that is.
  feeling:
    - Inwardly, you may be more affected by something minor than seems reasonable. The book allows extra grief where there is loss, and a small loss can have its share.
    - As a state of mind, this can be a day on which thoughts about your whole life fly too high to be useful. The next meal or errand may be a better altitude.
  other:
    - In daily life, this is the case for leaving ten minutes early and confirming the booking. Fuss of that sort looks unnecessary precisely when it has worked.
    - In practice, the trouble may lie in something very small, like a stone in a shoe. It is worth looking for that before rethinking the entire journey.
counsel:
  - The bird’s message is to fly low, and the hexagram warmly encourages small tasks while advising against great ones.
  - The old advice is to overdo things only on the humble side, with an extra thank you and a little left unspent.
unchanging: The answer may be smaller than the question, and lie in one ordinary thing done with unusual care.
relating:
  - Underneath, this may be about feeling small beside what is being asked of you.
  - In the background there may be a detail that has come to stand for something much larger.
reflection:
  - Which small thing would you be sorry to have skipped?
  - Where could you land, if you stopped trying to gain height?
followups:
  insight: Which detail matters more than I have assumed?
  action: What small thing can I do especially well just now?
lines:
  - stance: caution
    image: a young bird taking flight before its time
    gentle_image: a young bird stretching its wings
    theme: staying grounded until you are equipped
    meaning:
      - The wish to be done with an awkward stage can feel exactly like being ready.
      - Taking off is the easy part, and it commits you to all the parts you have not practised.
    advice: Rehearse the hardest step somewhere that a mistake would cost nothing.
    followup: What do I still need to learn before I launch this?
  - stance: seek_help
    image: someone meeting the grandmother instead of the grandfather, the minister instead of the ruler
    theme: working with whoever is within reach
    meaning:
      - The person one step down often has more time for you, and knows more of the detail.
      - Missing what you aimed for can distract you from the usefulness of what you met.
    advice: Take your question to the most approachable person involved, and ask what they would do.
    followup: Who is within my reach and able to help?
  - stance: caution
    image: someone walking on without extra care, while another may be following behind
    gentle_image: someone glancing round on a walk
    theme: taking the precaution that feels excessive
    meaning:
      - The side on which you feel strongest is often the one that you have stopped checking.
      - Fear of seeming fussy or distrustful can leave open a gap that a minute would close.
    advice: Ask a cautious friend what they would check in your place, and check it.
    followup: What simple safeguard have I been too confident to bother with?
  - stance: hold
    image: someone on guard, meeting what comes without stepping past it
    theme: answering only what is asked
    meaning:
      - Being able to do more can make it feel negligent to do just enough, though enough is safer.
      - Going out to get a thing over with can start the very trouble that you were expecting.
    advice: Match your next response to the size of the request, and add nothing to it.
    followup: How can I stay alert without forcing the matter?
  - stance: seek_help
    image: thick clouds without rain, and a duke sending a corded arrow into a cave
    theme: seeking out help that is hidden nearby
    meaning:
      - While you watch the sky for something large, something useful may be sitting at ground level.
      - Those best able to help may not advertise, and tend to respond only to being asked by name.
    advice: Replace one general appeal with a direct request to somebody who seldom speaks up.
    followup: Whose help have I overlooked because they do not put themselves forward?
  - stance: caution
    image: a bird overshooting its meeting place and flying into a net
    gentle_image: a bird flying high above its meeting place
    theme: coming down while you can choose where
    meaning:
      - Each time you raise the target, something that would have satisfied you passes by underneath.
      - Having gone too far, it can feel less embarrassing to go further than to turn round.
    advice: Recall what you first set out to get, and check whether you have already passed it.
    followup: How can I come back to an aim that is within my reach?
