number: 59
name: Dispersion
stance: advance
picture: A spring wind travels over the water, breaking up the last ice and carrying off the mist that hid the far bank.
gentle_theme: the way that feelings soften when they are shared
situation:
  - It describes a time when something solid is coming loose, which can feel like relief and like losing your bearings at once.
  - This is a situation with dissolving edges, where the old divisions and plans no longer keep things in their compartments.
topics:
  relationship:
    - Between people, a coolness can outlast its cause and be kept up mainly by habit. Ice of that kind often gives way to a little warmth sooner than to chipping.
    - In a relationship, the circumstances that once held you together may have loosened. What used to happen by living or working nearby may now need to be done on purpose.
  work:
    - At work, people may be busy in separate corners with different ideas of the goal. Letting information travel freely can clear up what looked like a clash of personalities.
    - In working life, a structure that defined you may be breaking up. Colleagues who scatter can become contacts in many places, and your skills may travel further than the role did.
  decision:
    - In a decision, the options may have frozen into two blocks because of how the question was first put. Going back to what you wanted originally can melt them into something workable.
    - When you are choosing, one condition that you have treated as fixed may be holding up all the rest. It can be revealing to suppose for an hour that it was gone.
  feeling:
    - Inwardly, a thaw can ache, as cold hands do when the warmth returns. Feeling more than you did may mean that something numb is coming back to life.
    - As a state of mind, this can be a sense of being spread in all directions. Breathing out, singing or a walk in the wind may collect you better than trying to concentrate.
  other:
    - In daily life, this can be about getting things circulating again. Possessions, news or invitations that have piled up with you might do more good sent on their way.
    - In practice, a plan may lose its shape without losing its point. If you know what it was for, the details can float and regroup as they need to.
counsel:
  - The hexagram favours recalling what matters most to you, as the king does at his temple, and then crossing while the river is open.
  - The early kings built temples in scattering times, and the old advice is likewise to keep one place or custom to return to.
unchanging: Things may need to stay fluid for a while, since a shape imposed too soon could be the old one again.
relating:
  - Underneath, this may be about a barrier that you are growing tired of keeping up.
  - In the background there may be a sense of drifting, and a question about what still holds things together.
reflection:
  - Where have you hardened more than you meant to?
  - What would still hold if you stopped holding it together?
followups:
  insight: What is loosening in my life, and what does that uncover?
  action: How can I help something stuck to start moving again?
lines:
  - stance: seek_help
    image: a strong horse arriving to the rescue as things begin to scatter
    theme: calling on strong help early
    meaning:
      - The best moment to get help is usually while it still feels too soon to ask.
      - A misunderstanding is soft at first, and sets once each side has told the story to others.
    advice: Think of the most capable person you could call on, and tell them what is slipping.
    followup: What could I put right quickly if I had some help?
  - stance: seek_help
    image: someone running for a bench to lean on as everything disperses
    theme: heading for your nearest solid support
    meaning:
      - When much is shifting, one ordinary fixed thing can be worth more than an explanation.
      - Pride can keep you standing in the current long after you have spotted something to hold.
    advice: Decide now where you go and whom you ring on a bad day, and write it down.
    followup: What can I lean on while so much is shifting?
  - stance: withdraw
    image: someone letting their self-concern scatter on the wind
    theme: setting aside how you appear
    meaning:
      - Much of the weight in this may come from treating it as a verdict on who you are.
      - An old idea of what sort of person you are can be the last ice to melt.
    advice: In your next conversation, give yourself the job of finding out one thing about the other person.
    followup: What would I do if this were no test of me?
  - stance: withdraw
    image: a faction dispersing, and what was scattered gathering into a hill
    theme: stepping outside your usual camp
    meaning:
      - People who always agree with you can keep a problem in place simply by describing it alike.
      - From inside a small loyalty, you can see what leaving costs but not what it makes room for.
    advice: Spend an hour with someone whom your usual circle would not think to ask.
    followup: What might I find by looking beyond my usual circle?
  - stance: advance
    image: a king’s proclamation pouring out like sweat, while his stores are shared out
    theme: saying openly what everyone needs to hear
    meaning:
      - In unsettled times people fill a silence with guesses, and plain news can be a relief.
      - What you have been saving for an important moment may have been meant for this one.
    advice: Draft the message in three sentences, and add one thing that you can give to back it.
    followup: What could I say or share that would clear the air?
  - stance: withdraw
    image: someone going far away from the threat of blood
    gentle_image: someone finding a sheltered spot out of the wind
    theme: putting distance between yourself and harm
    meaning:
      - Some situations cannot be softened from inside, however much understanding you bring to them.
      - How bad something was often becomes clear only from a distance, so certainty need not come first.
    advice: Work out where you would feel safe, and tell one trusted person what you need to get there.
    followup: How can I get a safe distance from what could hurt me?
