number: 26
name: Great Taming
stance: advance
picture: A mountain has the whole sky shut inside it, like a storehouse far larger within than its walls suggest.
gentle_theme: holding a great deal inside, and the strength that takes
situation:
  - It describes a strong drive meeting an equally strong restraint, and the pressure that gathers between the two.
  - This is a time of accumulation, when you may be holding more experience and energy than you have yet had occasion to use.
topics:
  relationship:
    - Between people, this can mean strong feeling that has been held long enough to know its own mind. Holding it differs from hiding it, because you still intend to find the words.
    - In a close bond, it points to all that earlier ties have taught you. You may now be able to pause at the very spot where you once reacted at full force.
  work:
    - At work, this often describes a long apprenticeship, formal or otherwise. Skill gathered so gradually is easy to underrate, and people outside your usual circle may judge it more accurately.
    - In working life, a tight budget or an exacting critic can act like a dam. Ambition that cannot spill in every direction sometimes gains the depth to drive one large thing.
  decision:
    - In a decision, it asks which option would draw on everything you have been building. One that uses only a fraction of you can grow more wearing than a harder one.
    - Before a choice, it suggests counting your reserves of skill, stamina and goodwill. The size of step you can manage may depend more on those than on how brave you feel today.
  feeling:
    - Inwardly, this can be the pressure of having more in you than your days call for. What shows up as irritability is sometimes capacity with nowhere to go.
    - With a powerful feeling, it suggests a paddock, which is roomier than a cage and still has a fence. A set time and place for it may spare the rest of your day.
  other:
    - In daily life, this can mean pooling the scraps of time and energy that usually leak away. Kept together, they may be enough for something you had thought beyond you.
    - On the practical side, it often concerns a collection of notes, tools or plans that has been growing for ages. A store shows its worth when something is taken out.
counsel:
  - The hexagram favours taking your place at other people’s tables, since what was gathered in private is enough for a big crossing.
  - The old advice is to study what people said and did before you, so that your strength has more than one lifetime behind it.
unchanging: The store may still be filling, and a period with little to show can be the one in which most is laid down.
relating:
  - Underneath, this may be about a sense that you are capable of more than has so far been asked of you.
  - The deeper concern may be how to own something forceful in yourself, neither smothering it nor being run by it.
reflection:
  - What have you been saving your strength for?
  - What has being held back taught you that freedom could not?
followups:
  insight: What have I built up without noticing?
  action: How can I give my stored energy a worthy task?
lines:
  - stance: withdraw
    image: someone pulling up short at the first sight of danger
    gentle_image: someone pausing to look at the road
    theme: stopping while it is still easy
    meaning:
      - The strength of an urge says nothing about the size of what it is up against.
      - An early check can feel like an insult, and answering insults is how people overreach.
    advice: Postpone the first move, and use the gap to find out what exactly is in the way.
    followup: Where do I need to stop before I gather more speed?
  - stance: hold
    image: a cart standing in the road with its axle straps off
    theme: using a halt for repairs
    meaning:
      - One small missing link can idle a whole undertaking that is otherwise perfectly sound.
      - A stop that you have agreed to takes far less out of you than one you fight.
    advice: Pick one repair that can only be made while things are standing still, and make it.
    followup: What can I put in order while I am at a standstill?
  - stance: advance
    image: fine horses giving chase, their driver drilled daily in driving and defence
    theme: matching your pace with daily practice
    meaning:
      - When things move quickly, you tend to fall back on whatever you have practised most.
      - Keeping up with able company is hard going, and that can be a sign of good training.
    advice: Choose the skill that this depends on most, and give it ten minutes each day.
    followup: What do I need to practise as things pick up speed?
  - stance: hold
    image: a young ox with a guard board fitted across its horns
    theme: setting a limit before it is needed
    meaning:
      - A rule made before anything has gone wrong accuses nobody, so it is easy to accept.
      - What is endearing at its present size might be hard to live with fully grown.
    advice: Picture this ten times larger, and set now the one limit that you would want then.
    followup: What safeguard could I put in place while this is still young?
  - stance: hold
    image: a gelded boar that still carries its tusks
    theme: calming a problem at its source
    meaning:
      - Fierceness often runs on something ordinary, such as fear or tiredness, that is easier to reach.
      - A trait that once caused trouble can stay with you as plain strength once its heat is gone.
    advice: Trace the last flare-up back three steps, and make your change there.
    followup: How can I ease whatever is driving this problem?
  - stance: advance
    image: the great highway of the sky, stretching in every direction
    theme: using what you have long been storing
    meaning:
      - Discipline that has become second nature no longer needs a gate to keep it in.
      - After years of pushing against something, its absence can feel more like vertigo than freedom.
    advice: Try one thing that you ruled out long ago, and see whether the barrier is still there.
    followup: How can I use the freedom I have worked for?
