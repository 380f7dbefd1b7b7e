number: 7
name: The Army
stance: hold
picture: Water lies gathered under ploughed fields, out of sight, like the strength of farmers who can be called up as an army.
gentle_theme: the effort of staying organised for everyone, and the reserves it draws on
situation:
  - It describes a demand too large to be met casually, one that draws on reserves which ordinary days leave untouched.
  - This is a situation with many forces in it and an open question about who, or what, is directing them.
topics:
  relationship:
    - Between people, this can be a time of facing something hard together, when talk shrinks to logistics. It may help to say aloud that you are on the same side.
    - In a relationship, it can mean that you have begun to think in tactics, planning moves and reading replies. That is tiring, and it raises the question of what you are defending.
  work:
    - At work, this often calls for a campaign where there have been only bursts of effort. That means one objective, a realistic count of hours and someone who has the last word.
    - In working life, people tend to give their best to a hard push when they know why it is needed and when it ends. The same goes for you.
  decision:
    - In a decision, it asks what each option would have you mobilise, and for how long. A cause can be good and still not merit everything you have.
    - When you are choosing, fear, ambition and loyalty may all be giving orders. Each can make its report, but the command belongs with the part of you that has seen most.
  feeling:
    - Inwardly, this can be the sense of being permanently on duty. Readiness that once got you through something may never have been told that it can stand down.
    - Strong feelings can behave like troops without a task, noisy and hard on their surroundings. Given something worth protecting, the same energy often becomes resolve.
  other:
    - In daily life, this can be a job that has outgrown your memory and good intentions. A list, a rota and an order of attack may shrink it considerably.
    - With practical plans, it often turns on supplies. Sleep, meals and travelling time are dull to think about, and they settle how far anyone can march.
counsel:
  - The hexagram puts its trust in a seasoned leader, the kind who knows what a fight costs and has no appetite for it.
  - The old advice is to provide for people long before you call on them, since a well yields only what has soaked in.
unchanging: With no manoeuvre singled out, this may be a time for mustering, and for finding out how much strength you really have.
relating:
  - Underneath, this may be about something you feel responsible for defending, and how much of you that takes.
  - The deeper concern may be a wish for order, with someone experienced in charge of all the moving parts.
reflection:
  - What is all this effort meant to protect?
  - How would you know that the campaign was over?
followups:
  insight: What reserves do I have that I have not yet counted?
  action: How can I line up my efforts behind one purpose?
lines:
  - stance: caution
    image: an army marching out under discipline
    theme: settling the method before the march
    meaning:
      - The excitement of leaving can hide disorder that shows itself only when everyone is tired.
      - A rule that is waived on the first day is seldom available on the hardest one.
    advice: Write down the one standard that you mean to keep even on a bad day.
    followup: What discipline do I need from the very first step?
  - stance: advance
    image: a leader at the centre of the army, commissioned three times by the king
    theme: taking charge from close at hand
    meaning:
      - Authority sits easily on someone who eats the same rations as everybody else.
      - Being in the thick of things can feel like lacking perspective, yet it may be your chief qualification.
    advice: Take a turn at the task that you would otherwise only give opinions about.
    followup: How can I lead from where I already stand?
  - stance: caution
    image: an army that may be carting corpses
    gentle_image: an army on the road with its wagons
    theme: facing what the effort has cost
    meaning:
      - Past losses can become the main argument for carrying on, which is how they multiply.
      - Old defeats hauled into a new effort take up the room that its supplies need.
    advice: Tell one person the unedited version of how this has been going.
    followup: Which old defeat am I still carrying, and how can I set it down?
  - stance: withdraw
    image: an army falling back to make camp
    gentle_image: an army making camp
    theme: pulling back while you still have strength
    meaning:
      - A retreat that you choose leaves you options which a collapse would take away.
      - Rest can feel like desertion to a conscientious person, although every sound campaign includes it.
    advice: Declare a short pause, and tell anyone affected when to expect news from you.
    followup: Where could I regroup before I spend any more effort?
  - stance: advance
    image: wild animals in the crops, and command resting with the eldest son
    theme: answering real damage with one clear voice
    meaning:
      - You did not go looking for this trouble, and that gives a measured response its authority.
      - Even with a sound grievance, it matters whether your mature side or your rash side takes command.
    advice: State exactly what is being harmed, and keep your response within that boundary.
    followup: How would the most experienced part of me handle this?
  - stance: caution
    image: a great ruler handing out states and estates, and passing over the small-minded
    theme: choosing carefully what governs the peace
    meaning:
      - Habits that got you through an emergency can do harm if they are given a permanent post.
      - Relief makes people generous, and promises made in its first glow can be hard to live with.
    advice: List what you took on just to get through, and mark what can now be retired.
    followup: What do I want to keep once the struggle is behind me?
