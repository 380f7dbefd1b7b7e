number: 15
name: Modesty
stance: hold
picture: A whole mountain stands inside the earth, and a traveller passing over it notices only how firm the level ground is.
gentle_theme: quiet strength, of the kind that other people may not see
situation:
  - It describes a matter in which there is more substance than show, and in which things are finding their actual proportions.
  - The theme is accurate measure, at a time when it is tempting to make either too much or too little of yourself.
topics:
  relationship:
    - Between people, this can be a question of who takes up how much room. Evening that out may mean talking less, or, if you usually give way, saying a good deal more.
    - In a relationship, it values the unadvertised things, such as remembering, turning up and admitting a mistake. They are easy to overlook in another person, and in yourself.
  work:
    - At work, this can mean letting a plain account of what you did stand without adjectives. Leaving your part out altogether would be just as inaccurate as inflating it.
    - In working life, it favours the promise that you can keep with something to spare. A name for finishing things grows slowly and is very hard to take away.
  decision:
    - In a decision, it asks how the options would rank if you could never tell anyone which you took. The less impressive one may fit better, or it may be a hiding place.
    - When you are choosing, it suggests allowing for how much you cannot know. A plan that survives your being somewhat wrong has an advantage over one that needs you to be brilliant.
  feeling:
    - Inwardly, feeling special and feeling hopeless can be two ends of one seesaw. There is often great rest in being an ordinary person with an ordinary share of faults.
    - Harshness towards yourself can pass for humility, though it keeps you just as much at the centre of the picture. Relief may come from getting absorbed in something else.
  other:
    - In daily life, this can point to a simple version done thoroughly. The small meal, the short trip or the single finished job often satisfies more than the grand one postponed.
    - In practice, one part of the matter may be getting far more care than it needs while another goes short. The neglected part is usually the one that nobody sees.
counsel:
  - The hexagram links modesty with finishing, since someone who needs no applause can keep going through the stretches where there is none.
  - The old advice is to move something from the heap to the hollow, weighing fairly even when the hollow is your own.
unchanging: The matter may be exactly the size that it appears, with no need to be made into a triumph or a disaster.
relating:
  - Underneath, this may be about whether your worth still counts when nobody is pointing it out.
  - In the background there may be a question of fair shares, and of how much room you feel allowed to take.
reflection:
  - How would you describe your part, with nothing added or left out?
  - What would get simpler if this were no measure of you?
followups:
  insight: Where do I overrate myself, and where do I underrate myself?
  action: How can I take up just the right amount of room?
lines:
  - stance: advance
    image: a doubly modest person fording the big river
    theme: starting a big thing without ceremony
    meaning:
      - With no audience gathered on the bank, a stumble is only a wet foot.
      - You do not have to feel like the sort of person who does this before doing it.
    advice: Do the first hour’s worth as though it were any other chore.
    followup: What could I attempt if I made no occasion of it?
  - stance: hold
    image: modesty ringing out for others to hear
    theme: letting your manner speak for you
    meaning:
      - What you are like may already be coming across, without the explanation you keep preparing.
      - Once a natural quality has been praised, the only difficulty is to avoid performing it.
    advice: Answer the next compliment with thanks alone, adding no denial and no encore.
    followup: What do I convey when I am not trying to?
  - stance: advance
    image: a hard-working, modest person seeing things to the end
    gentle_image: a modest person absorbed in their work
    theme: carrying the work through its dull ending
    meaning:
      - The final tenth of a task brings little novelty, yet it is what makes the rest usable.
      - Steady effort can be invisible to the person making it, long after others have come to value it.
    advice: List the loose ends, and tie off the least glamorous one first.
    followup: What would it take for me to call this finished?
  - stance: advance
    image: modesty being put to work
    theme: turning humility into something useful
    meaning:
      - Hanging back can feel polite while it leaves somebody else with your share of the lifting.
      - Caring little about status frees you to do whichever job most needs doing, high or low.
    advice: Volunteer for one thing that you know you do well, and skip the disclaimer.
    followup: Where would my stepping forward be a help to others?
  - stance: advance
    image: someone with no show of wealth, leading their neighbours into an attack
    gentle_image: someone with no show of wealth, leading their neighbours
    theme: being forceful where the cause requires it
    meaning:
      - If you seldom insist, ordinary firmness can sound like shouting to your own ears.
      - Years of being reasonable build up credit, and this may be an occasion for spending some.
    advice: State your objection once, without the apology that you would usually put in front.
    followup: What matters enough for me to insist on it?
  - stance: advance
    image: a modest leader marching the army against their own town and state
    gentle_image: a modest leader attending to their own town
    theme: putting your own house in order
    meaning:
      - Admitting a fault gracefully can become a substitute for doing anything about it.
      - What irritates you elsewhere may have a small counterpart at home, where you have power to act.
    advice: Choose one thing that you keep apologising for, and change the arrangement that causes it.
    followup: What could I put right that is entirely within my own borders?
