number: 34
name: Great Power
stance: hold
picture: Thunder rolls across the very top of the sky, heard for miles, with nothing above it to muffle the sound.
gentle_theme: strong feelings, and the frustration of having nowhere to put them
situation:
  - It describes a time when there is plenty of force available, and even small movements have large effects.
  - This is a situation in which strength has grown faster than the experience of using it.
topics:
  relationship:
    - Between people, this can mean that one voice carries further than its owner realises. Agreement that comes quickly may only be the other person getting out of the way.
    - In a relationship, it asks what happens when one of you says no. Strong wanting can be a gift on either side, so long as a refusal is still safe to give.
  work:
    - At work, you may have more leverage than you are used to, through skill, timing or position. How you behave while you hold it tends to be remembered after it has passed.
    - In working life, it can mark a surge in which everyone else seems slow. Some of their objections may be mere fences, and some may be marking the edge of a drop.
  decision:
    - In a decision, feeling sure and being right can be hard to tell apart from inside. A sound choice can afford to hear the strongest case against it.
    - When you are choosing, the bolder option may appeal partly because it is bold. It can help to ask whether you would still want it if it took no courage at all.
  feeling:
    - Inwardly, this can be a charge of anger, desire or confidence that wants an immediate outlet. It often takes the nearest target, which need not be the one it is about.
    - As a state of mind, it can be the discovery that you are stronger than you had assumed. After a long time of holding back, first attempts at firmness often come out loud.
  other:
    - In daily life, this can be a spell with energy enough for the heavy job you keep walking past. Left without one, that energy tends to find something to argue with.
    - In practical matters, it recalls the screw that is ruined by one turn too many. When something needs all your strength, it may simply be lined up wrongly.
counsel:
  - The hexagram takes the strength for granted and gives only one piece of advice, which is to be steady with it.
  - The old advice is to take no step that you would think unfair if someone stronger took it towards you.
unchanging: The strength may be there without a task as yet, and it does not drain away for being left unproved.
relating:
  - Underneath, this may be about how much power you have here, and how comfortable you are with having it.
  - In the background there may be a trial of strength, which makes giving an inch feel larger than it is.
reflection:
  - What is it like to be on the receiving end of you just now?
  - Where would half the force do the whole job?
followups:
  insight: Where am I stronger than I realise?
  action: How can I use my strength in a way that I respect?
lines:
  - stance: caution
    image: someone whose strength has all gathered in their toes
    theme: getting your whole weight behind you first
    meaning:
      - A person leaning that far forward can be toppled by a very small push.
      - Drive is often at its highest when you know least about what the task involves.
    advice: Write out the second and third steps before you allow yourself the first.
    followup: What do I need besides eagerness before I start?
  - stance: hold
    image: someone strong holding to an even stride
    theme: keeping some strength in hand
    meaning:
      - The first taste of things going your way is when overdoing it becomes most tempting.
      - Working below your limit leaves you something to steer with.
    advice: Finish today while you could still do more, and come back to it at the same pace.
    followup: How can I keep my measure while things are going well?
  - stance: caution
    image: a ram charging at a fence, horns first
    theme: declining a test of strength
    meaning:
      - Resistance can feel like a dare, until beating it has replaced whatever you first wanted.
      - The quality you are proudest of may be the very part that gets caught.
    advice: Walk the length of the obstacle before you push again, and ask whether it has a gate.
    followup: What could I try here that takes no force at all?
  - stance: advance
    image: a great cart with strong axle straps, at a gap in the fence
    theme: applying steady pressure where things are giving
    meaning:
      - Effort that makes no show gives nobody anything to brace against.
      - The dull groundwork you have done may be exactly what can take the weight now.
    advice: Find the spot where resistance has already eased, and take your next step there without fanfare.
    followup: Where is my steady effort beginning to open a way?
  - stance: withdraw
    image: a sheep that has strayed from its owner at a place called Yi
    theme: letting your stubbornness wander off
    meaning:
      - A point that you once had to win may have stopped mattering while you were not looking.
      - Losing the taste for a fight can be mistaken for weakness, when the need has simply passed.
    advice: Concede one point that you no longer care about, and notice how little changes.
    followup: Which position am I defending only out of habit?
  - stance: caution
    image: a ram with its horns in a fence, halfway between backwards and forwards
    theme: admitting the difficulty so as to ease free
    meaning:
      - Often the obstacle blocks the way forward and only pride blocks the way back.
      - Being wedged calls for small, slightly undignified movements, the opposite of those that got you there.
    advice: Tell someone involved that you underestimated this, and look together for an inch of slack.
    followup: How can I work myself loose from a position I pushed into?
