number: 52
name: Keeping Still
stance: hold
picture: Two mountains stand side by side, each on its own base, while the weather comes and goes between them.
gentle_theme: moments of quiet in the middle of many thoughts
situation:
  - It describes a halt, in which the things that usually pull at you are all still there and nothing is moving towards them.
  - The theme is where your attention rests, and how much of a situation’s commotion is made by watching it.
topics:
  relationship:
    - Between people, this can mean being near someone without monitoring them. Reading every tone and silence is tiring work, and it can leave you unsure what you feel yourself.
    - In a relationship, a familiar exchange often needs both people to say their usual lines. Pausing before yours, without coldness, can show what else might happen in the gap.
  work:
    - At work, this can mean finishing the part that is yours and leaving other people’s decisions with them. Another round of checking may add less than it seems to.
    - In working life, being reachable can crowd out being useful. The task that matters most may need a shut door and an hour in which you answer nobody.
  decision:
    - In a decision, you may have been over the ground so often that you can see only your own footprints. A day of deliberately not deciding can let a preference show.
    - When you are choosing, it invites you to empty the courtyard of onlookers. An option can look quite different once you imagine that nobody would ever hear of it.
  feeling:
    - Inwardly, a feeling is often kept going by the commentary on it. Attending to something wordless, such as your spine against the chair, can give it a chance to run down.
    - As a state of mind, stopping can be noisy at first, because everything you were outpacing catches up. That clamour is usually the backlog, and no sign of doing it wrong.
  other:
    - In daily life, this can point to the missing full stops between one activity and the next. A minute of nothing after each may change the feel of the whole day.
    - In practice, a matter may have reached its natural resting place. Further adjustment can be a way of keeping it company, more than of making it better.
counsel:
  - The hexagram finds no fault in crossing a busy courtyard without looking round, and excuses you from reacting to everything.
  - The old advice is to keep your thoughts the same size as your actual position, and fetch them back when they wander beyond it.
unchanging: Stillness is doubled here, so the reading may have no errand for you beyond being where you already are.
relating:
  - Underneath, this may be about a longing to put the whole question down and have some peace from it.
  - In the background there may be a point on which you do not wish to be moved, whatever else shifts.
reflection:
  - What could you set down for a day without any harm?
  - What do you notice when you stop looking for a response?
followups:
  insight: What makes it hard for me to stop?
  action: How can I keep my mind on what is in front of me?
lines:
  - stance: hold
    image: someone keeping their toes still, just before a first step
    theme: catching the impulse at its start
    meaning:
      - Long detours often begin with a movement so slight that it hardly counts as a choice.
      - Before you are involved, you can still see the matter without needing it to be right.
    advice: Learn your earliest sign of being about to act, such as reaching for your phone, and pause there.
    followup: How can I notice an impulse before it carries me off?
  - stance: caution
    image: legs held still at the calves, while the one they follow presses on
    theme: admitting the limits of your influence
    meaning:
      - Seeing a mistake coming can feel like being responsible for it, even when you have no say.
      - Going along in order to limit the damage can take you a long way from your own judgement.
    advice: State your concern once, and work out how far you are prepared to go along.
    followup: How can I care about something that I cannot steer?
  - stance: caution
    image: a waist held so rigidly still that the back tears and the heart smoulders
    gentle_image: someone trying very hard to sit still
    theme: easing a control that has become rigid
    meaning:
      - Looking unaffected can take more strength than the feeling itself would have needed.
      - When the head forbids what the rest of you feels, the strain tends to come out elsewhere.
    advice: Take a brisk walk, and say aloud the thing that you are supposed to be fine about.
    followup: How can I safely let out what I have been holding in?
  - stance: hold
    image: someone keeping their whole body still
    gentle_image: someone sitting quietly for a moment
    theme: letting an urge rise and fall
    meaning:
      - An urge claims that it can only grow, yet left alone it usually crests and subsides.
      - What you refrain from leaves no trace, so it is easy to give yourself no credit for it.
    advice: Next time you feel pulled, sit for ten slow breaths and notice where the pull is.
    followup: What helps me stay settled when I feel an urge to react?
  - stance: hold
    image: someone keeping their jaws still until the words come in order
    theme: speaking only when the words are ready
    meaning:
      - The sentence that causes trouble is often the extra one, added to fill a silence.
      - An important point can be buried by all the things that you say in support of it.
    advice: Settle on your first sentence beforehand, and leave a pause after you have said it.
    followup: What do I most need to say, and what can I leave out?
  - stance: hold
    image: a stillness as deep and solid as the mountain’s own
    gentle_image: the calm of a mountain on a clear day
    theme: trusting the calm you have reached
    meaning:
      - Being no longer stirred by something can be mistaken for not caring, even by you.
      - A matter can be at rest in you before it has been resolved anywhere else.
    advice: Notice one thing that has stopped bothering you, and resist prodding it to make sure.
    followup: How can I bring the calm I have found to the rest of my life?
