number: 64
name: Before Completion
stance: hold
picture: Fire burns above and water lies below, so that both things needed for cooking are present and the wrong way round.
gentle_theme: living with questions that are still open
situation:
  - It describes being partway over, like a young fox in the river, with the far bank in sight and its tail still dry.
  - This is the last hexagram in the book and its subject is the unfinished, a time when the pieces are present but unplaced.
topics:
  relationship:
    - Between people, something may be still undefined or still unsaid. It is tempting to act as though it were settled, in either direction, just to be out of the uncertainty.
    - In a relationship, the right elements can be there in the wrong arrangement. Timing, distance or who does what may be worth examining before you draw conclusions about the feeling.
  work:
    - At work, the last tenth of a job often holds half the difficulty, because the awkward parts were left until then. Nearly agreed and nearly done may need your freshest attention.
    - In working life, you may be no longer one thing and not yet the next. The lack of a neat answer to what you do can be a mark of the crossing itself.
  decision:
    - In a decision, several questions may be tangled into one, which is why no answer fits. Taken separately, some of them could turn out to be easy.
    - When you are choosing, weariness near the end can make you grab at whatever closes the matter. The final check that you feel like skipping may be the one that counts.
  feeling:
    - Inwardly, unfinished things tend to keep circling, as if afraid of being forgotten. Writing down the next step for each can settle them long before they are done.
    - As a state of mind, this can be the sense that your real life starts once you are sorted out. The book itself ends in midstream, and treats that as a place to live.
  other:
    - In daily life, there may be several things standing at almost done. Carrying one of them right to the bank can bring more relief than moving them all a little.
    - In practice, the order of the steps may matter as much as the steps. Something that refuses to work could simply be waiting on a thing that you had planned for later.
counsel:
  - The hexagram sees a way across, and asks you to save some care for the last few steps, where the young fox has none.
  - The old advice is to sort before you act, telling apart things that look alike and giving each its proper place.
unchanging: The honest answer may be that this is not settled yet, so that your next steps still have a say in it.
relating:
  - Underneath, this may be about living with something unfinished, and not knowing yet what kind of story it is.
  - In the background there may be a threshold that you have approached more than once and not yet crossed.
reflection:
  - What is still possible because this is not yet settled?
  - What happens to your attention when a task is nearly done?
followups:
  insight: What is still unfinished for me in this?
  action: How can I take the remaining steps with care?
lines:
  - stance: caution
    image: a young fox wetting its tail at the very start of the crossing
    theme: learning the depth before you wade further
    meaning:
      - Disorder creates an itch to do something, and the first thing to hand is seldom the right one.
      - Embarrassment at a false start can push you to continue, just to show that you meant it.
    advice: Write down what the first attempt taught you before you make a second.
    followup: What do I need to find out before I try again?
  - stance: hold
    image: a driver dragging the wheels on the slope down to the river
    theme: holding back with your aim unchanged
    meaning:
      - Restraint on a slope is hard work, although from outside it looks like doing nothing.
      - A pause differs from giving up for as long as you are still facing the water.
    advice: Do one piece of preparation each day, so that the delay stays attached to its purpose.
    followup: How can I stay ready without starting too soon?
  - stance: caution
    image: someone about to set out, with the big river still to be forded
    theme: finding another way to the same goal
    meaning:
      - Forcing a poor method can cost you the attempt, and your faith in a sound aim too.
      - Being sure of where you are going can hide how poorly equipped you are to go today.
    advice: Sketch two other routes to the same place, including one that you could not take alone.
    followup: How else could I reach what I am aiming for?
  - stance: advance
    image: a campaign against Guifang, begun like thunder and kept up for three years
    theme: committing your full strength for the long haul
    meaning:
      - Doubt tends to be loudest halfway, when the start and the finish are both out of sight.
      - Asking every morning whether to continue can take more out of you than continuing does.
    advice: Fix a distant day for reviewing the whole effort, and tackle its hardest part first.
    followup: What would keep me going through the long middle of this?
  - stance: hold
    image: a person of character, shining in a way that others trust
    theme: relying on what the effort has made you
    meaning:
      - You may be the last to notice the steadiness that an unsettled time has given you.
      - How you have behaved along the way is already yours, whatever remains undecided.
    advice: Ask someone who has watched you through this what change they have seen.
    followup: How can I keep hold of what this has brought out in me?
  - stance: caution
    image: people drinking wine in trust, and one of them soaking their head
    theme: celebrating with a clear head
    meaning:
      - Relief after long strain can sweep away more judgement than the strain ever did.
      - Toasting something can feel so like completing it that the last step gets forgotten.
    advice: Plan the celebration, and plan something that you want to be fresh for the morning after.
    followup: How can I enjoy this moment without undoing my work?
