number: 49
name: Revolution
stance: advance
picture: A fire burns in the middle of a lake, and neither flame nor water can stay as it is beside the other.
gentle_theme: how strange it can feel to adjust to something different
situation:
  - It describes a time when an arrangement that once fitted has grown tight, like a skin that is ready to be shed.
  - This is the kind of change that looks sudden from outside, although the reasons for it have been collecting for a long while.
topics:
  relationship:
    - Between people, this can mean that the unwritten terms were agreed by earlier versions of you both. Questioning those terms is a different thing from questioning the bond.
    - In a relationship, giving up a familiar role can be met at first with puzzlement or disbelief. A new way of behaving often has to be seen several times before it counts.
  work:
    - At work, a growing heap of exceptions and workarounds may be the sign that the method itself has expired. Patching can come to cost more than replacing.
    - In working life, it can mean outgrowing the thing that you are known for. There is often a patchy interval, as in any moult, when you look less impressive than before.
  decision:
    - In a decision, whether to change and when to change may be separate questions. Doubt about the date can pass for doubt about the whole idea, and the reverse.
    - When you are choosing, it may be much clearer what you want to end than what would replace it. Describing an ordinary Tuesday afterwards is a fair test of readiness.
  feeling:
    - Inwardly, things that you used to tolerate may have begun to chafe. Irritation of that kind can be the first news that your values have moved.
    - As a state of mind, this can be the tenderness of new skin. It is possible to miss an old self, even one that you worked hard to outgrow.
  other:
    - In daily life, a routine may still be organised around circumstances that no longer exist. Designing it afresh can be easier than adjusting it piece by piece.
    - In practice, a changeover often goes best at a natural break, such as a move or the start of a term. Habits are looser then, and fewer explanations are needed.
counsel:
  - The hexagram backs a thorough change made on the right day, and asks you to stand by it through the first wave of doubt.
  - The book’s model here is a maker of calendars, who studies what season it is and lets everyone know what comes next.
unchanging: The need for change may be plain while its starting point is not, and admitting the need is already a departure.
relating:
  - Underneath, this may be about having become someone whom the old arrangements were not made for.
  - In the background there may be a wish for a clean break, larger than the particular matter that you asked about.
reflection:
  - What are you still doing for the sake of who you used to be?
  - If everything else changed, what would you carry across?
followups:
  insight: What have I outgrown?
  action: How can I prepare the ground for a real change?
lines:
  - stance: hold
    image: something strapped tight with the hide of a yellow ox
    theme: containing the urge until it has support
    meaning:
      - A realisation feels most urgent when it is newest, which is also when it is least equipped.
      - Holding an intention in for a while can show whether it is a conviction or a mood.
    advice: Write the announcement that you long to make, and leave it in a drawer for now.
    followup: What needs to be in place before I make my move?
  - stance: advance
    image: someone setting out to make the change on the day it falls due
    theme: acting on a change you have prepared
    meaning:
      - The right day often feels like any other, with the same nerves and no special sign.
      - The conditions that you once set may have been met while you were busy adding new ones.
    advice: Check what you first said you were waiting for, and take one step if it has happened.
    followup: How could I begin the change I have been preparing?
  - stance: caution
    image: a change being discussed three times over before anyone trusts it
    theme: talking it through more than once
    meaning:
      - You have had months to get used to an idea that others may be hearing today.
      - When staying put feels unsafe, the first way out can escape the scrutiny that it needs.
    advice: Put the idea to three different people, and revise it after each.
    followup: Which objections do I need to hear before I change anything?
  - stance: advance
    image: a mandate being changed by someone whom people trust
    theme: rewriting the rule behind the problem
    meaning:
      - What you took for your lot in life may be an arrangement that somebody once made.
      - Credit built up through years of reliability can be spent on changing something fundamental.
    advice: Put the unspoken rule into one sentence, then draft the sentence that you would prefer.
    followup: Which rule that I live by is mine to rewrite?
  - stance: advance
    image: a person of stature transformed like a tiger in its new coat
    theme: showing your new colours plainly
    meaning:
      - Softening a change to spare everyone surprise can make it harder for them to believe.
      - Once your actions and convictions match, the need to collect opinions tends to fall away.
    advice: Say where you now stand in one sentence, with the qualifications left out.
    followup: How can I act on what I already know?
  - stance: hold
    image: one person transforming like a leopard while another changes only their face
    theme: letting the change settle in
    meaning:
      - Behaviour often changes well before belief does, and may be all that can fairly be asked.
      - Upheaval can become a taste, so that you look for more when only finishing touches are needed.
    advice: Choose one detail of the new arrangement to refine, and leave the rest alone for now.
    followup: How can I help what has already changed to last?
