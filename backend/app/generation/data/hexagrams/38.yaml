number: 38
name: Opposition
stance: hold
picture: A fire burns on the shore of a lake, the flames reaching up and the water settling down, side by side and unmixed.
gentle_theme: how differently two people can feel about the same thing
situation:
  - It describes a time when the same facts look entirely different from two positions, and each view seems the obvious one.
  - This is a situation with some strangeness in it, where things that share a place do not share a direction.
topics:
  relationship:
    - Between people, this can mean that a difference of nature is being read as a lack of care. One may need to talk and the other to think, with neither doing it to wound.
    - In a relationship, it often marks a gap that imagination has been filling. The less two people speak, the more each tends to deal with a version of the other that they made up.
  work:
    - At work, this can be people pulling apart because they are measured by different things. The colleague who sees it all wrongly may have a clear view of your blind side.
    - In working life, it can mean being the odd one out. That is tiring, and it may also be the reason you have something to offer that the others do not.
  decision:
    - In a decision, you may want two things that really do not blend. A compromise can fail both, whereas giving each its own time or place sometimes satisfies them.
    - When a choice divides you, it suggests looking for what both sides of you would sign. There is often a modest next step that makes sense under either answer.
  feeling:
    - Inwardly, this can be two opposite feelings about one thing, such as relief and grief. Neither has to be the false one, and trying to pick may be most of the strain.
    - As a state of mind, it can be the sense of being a stranger among familiar people. In that mood, a neutral face or a short message is easily read as unfriendly.
  other:
    - In daily life, this can be a spell of crossed wires and mismatched timetables. It may suit errands and small repairs better than anything that needs everyone in step.
    - In practical matters, it often points to a detail that does not fit your picture. Before you explain it away, it may be worth asking what picture it would fit.
counsel:
  - The hexagram keeps its encouragement for small matters, in which people can cooperate long before they see alike.
  - The old advice is to join in where you can and stay unlike where you are, without treating either as a betrayal.
unchanging: The difference may be a lasting feature, and knowing its exact shape can be more useful than another attempt to close it.
relating:
  - Underneath, this may be about whether you can differ from others and still have a place among them.
  - In the background there may be two ways of seeing the matter, each of which feels complete while you are in it.
reflection:
  - What would have to be true for the other view to make sense?
  - Which difference could you stop trying to resolve?
followups:
  insight: What am I unable to see from where I stand?
  action: What small thing could I do across this divide?
lines:
  - stance: withdraw
    image: a lost horse, and an owner who is not chasing it
    theme: calling off the chase
    meaning:
      - A small rift can be widened by the very urgency of the attempts to close it.
      - When you stop pursuing, whatever happens next is at least freely done, and so tells you something.
    advice: Let your last message stand, and be no more than polite wherever politeness is all you have.
    followup: How can I leave room without standing watch at the gate?
  - stance: seek_help
    image: someone coming upon their master in a narrow lane
    theme: reconnecting by an informal route
    meaning:
      - Without an audience, people can often drop positions that they would have to defend in a room.
      - Contact can resume over something trivial, well before anyone is ready for the main subject.
    advice: Swap the serious talk you have been planning for a short walk or a passing word.
    followup: Where could I find a low-key opening for a conversation?
  - stance: caution
    image: a cart hauled backwards, its ox held fast and its driver branded
    gentle_image: a cart and its ox halted on the road
    theme: refusing to judge everything by its start
    meaning:
      - When a setback comes with humiliation, the sting can persuade you that the aim itself was foolish.
      - Everything going wrong at once makes a vivid scene, but it is only one scene of the story.
    advice: Step away from any ill treatment, and then list the practical damage separately from the insult.
    followup: How can I recover my purpose after a bruising start?
  - stance: seek_help
    image: someone at odds and alone, meeting a stranger of fine character
    theme: trusting one kindred spirit
    meaning:
      - Feeling out of place can become such a habit that you nearly walk past someone like yourself.
      - Being understood by a single person can make it bearable to be misread by the rest.
    advice: Tell a likely ally one honest thing, and see whether you get one back.
    followup: How can I recognise someone who is on my wavelength?
  - stance: advance
    image: kin biting into soft meat at a shared table
    theme: meeting a friendly move halfway
    meaning:
      - An estrangement can keep its tough appearance long after the substance has gone out of it.
      - A peace offering often comes disguised as an ordinary invitation, with no apology attached.
    advice: If an overture has been made and you welcome it, answer with something equally simple.
    followup: How can I respond to goodwill when I see it?
  - stance: withdraw
    image: a lone archer lowering the bow as a cartload of ghosts becomes suitors
    gentle_image: an archer lowering the bow on recognising friends
    theme: checking a suspicion against the facts
    meaning:
      - A mind on watch can build a whole monster from a little mud and poor light.
      - Finding that you misjudged something is briefly embarrassing, and then a great weight off.
    advice: Write what you actually saw in one column and what you concluded in another.
    followup: How can I test my suspicion before I act on it?
