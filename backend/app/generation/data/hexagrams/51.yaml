number: 51
name: The Arousing
stance: hold
picture: Thunder cracks overhead, and before the echo has left the hills a second clap sets every door rattling.
gentle_theme: being startled, and needing time to gather yourself
situation:
  - It describes a jolt, and the strange, wide-awake interval in which things that you took for granted are all in view.
  - This is a time when events move faster than understanding, so that the reaction arrives well ahead of the meaning.
topics:
  relationship:
    - Between people, something said or discovered may have broken the usual pattern. First reactions are often reflexes, on both sides, and the second conversation tends to be the more informative.
    - In a relationship, a jolt can show how much you had stopped noticing. Whatever you reached for in that first moment may tell you what you value here.
  work:
    - At work, sudden news often travels with a cloud of rumour. Separating what has been announced from what is being said about it can leave a much smaller thing to handle.
    - In working life, a disruption can loosen arrangements that seemed fixed for good. For a short while, an idea that was unthinkable may get a hearing.
  decision:
    - In a decision, alarm can make any action feel better than none. It may help to divide what needs an answer today from what only sounds that loud.
    - When you are choosing, something abrupt may have raised a question that was long asleep. If it still matters once your pulse has settled, it was probably there before the noise.
  feeling:
    - Inwardly, the body can go on ringing after the event is over. Jumpiness, tears or laughter at odd moments are often how a fright works its way out.
    - As a state of mind, this can be listening for the next clap. Fear and excitement feel much alike at that pitch, and there may be some of each.
  other:
    - In daily life, this can be the interruption that wrecks the timetable and becomes the story you tell afterwards. Some slack in the plan makes it easier to laugh.
    - In practice, it may be the push that starts something you had long been putting off. In the old calendar, thunder was what woke the seeds in spring.
counsel:
  - The book’s model here is someone who jumps like everybody else and still does not spill the ladle, having kept to one task.
  - The old advice is to use a fright as an inspection, and put right whatever you heard rattle.
unchanging: The jolt may call for no response beyond being awake, and noticing how things look before habit closes over them again.
relating:
  - Underneath, this may be about something that startled you, and that is still echoing through other matters.
  - In the background there may be a restless energy, which half fears being shaken up and half wishes for it.
reflection:
  - What is the one thing that you would not want to drop?
  - What have you been woken up to?
followups:
  insight: What has being shaken shown me about what I rely on?
  action: How can I keep hold of what matters when I am startled?
lines:
  - stance: hold
    image: people trembling at the thunder, and afterwards laughing and chattering
    theme: letting the first fright pass through
    meaning:
      - The size of your first reaction mostly measures how unexpected something was.
      - A scare often shrinks as it is retold, until it becomes something that you own.
    advice: Tell the story to someone who can help you find the funny part.
    followup: What can I take from this scare once it has passed?
  - stance: withdraw
    image: someone leaving their cowries behind in a storm and climbing the nine hills
    theme: leaving your losses unchased for now
    meaning:
      - The urge to get something back is strongest just when going after it is least safe.
      - In the first confusion, what is only out of reach looks the same as what is gone.
    advice: List what seems lost, put the list away, and read it again when things are calmer.
    followup: What can I stop chasing while I find safer ground?
  - stance: advance
    image: someone dazed by thunder, and then stirred by it into moving
    theme: turning the jolt into movement
    meaning:
      - Going blank is a reflex, and it often lifts after you move instead of before.
      - A fright releases energy, which turns into trembling if it is given nothing to do.
    advice: Stand up, go outside, and finish one errand that needs no thought.
    followup: What simple thing can I do while I still feel stunned?
  - stance: caution
    image: a clap of thunder sinking into mud
    theme: finding a foothold before the urge fades
    meaning:
      - A warning heard often enough becomes background noise, although nothing about it has been answered.
      - Talking about how much needs to change can soak up the very impulse to change it.
    advice: Write down what you resolved when you were first alarmed, and ask someone to remind you.
    followup: How can I act on a warning that I have grown used to?
  - stance: hold
    image: someone taking stock and working on while thunder rolls away and back
    theme: keeping to your task between the claps
    meaning:
      - If you wait for things to calm down completely, the necessary work may never get its turn.
      - Repeated alarms can leave a feeling of loss that an actual count does not bear out.
    advice: Pick one job that can be done in short pieces, and return to it after each interruption.
    followup: What is mine to keep doing through all the disruption?
  - stance: caution
    image: someone quaking, with darting eyes, as thunder strikes a neighbour
    gentle_image: someone listening to thunder in the distance
    theme: checking whose emergency this is
    meaning:
      - The body can react to a neighbour’s crisis as though it were yours, and urge something rash.
      - Scanning for danger in every direction leaves you too scattered to judge any one of them.
    advice: Take one sensible precaution, then step away from the updates for the rest of the day.
    followup: How can I stay clear-headed when people around me are alarmed?
