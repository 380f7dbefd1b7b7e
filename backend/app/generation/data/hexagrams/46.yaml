number: 46
name: Pushing Upward
stance: advance
picture: A seedling works its way up through the earth, bending round each stone and adding a little to itself every day.
gentle_theme: taking one day at a time
situation:
  - It describes an uphill stretch, where the effort is felt at every step and the height shows only on looking back.
  - This is a time of reaching for something above your present level, with much of the work still below the surface.
topics:
  relationship:
    - Between people, closeness may be built from things too small to report, such as a remembered detail or a lift home. Their total can be larger than any declaration.
    - In a relationship, this can concern approaching someone whom you have placed above yourself. Some of that slope may be your own construction, and an ordinary conversation can level it.
  work:
    - At work, your ability may have grown while your idea of your level stayed put. The person who seems too senior to contact could be the natural next conversation.
    - In a career or a course of study, it favours the task just beyond your present reach. Feeling slightly underqualified is often how growing feels from inside.
  decision:
    - In a decision, it can be worth comparing options by their headroom. A modest beginning with space above it may offer more than a handsome one under a low ceiling.
    - When you are choosing, a path can look wrong merely because it is uphill. It may help to ask whether the effort there would add up or have to be repeated.
  feeling:
    - Inwardly, change may be too slow to feel from one day to the next. Comparing yourself with a year ago is often fairer than comparing yourself with yesterday.
    - As a state of mind, this can be the pressure of wanting more room. What passes for discontent may be some part of you that has outgrown its pot.
  other:
    - In daily life, this suits anything that responds to twenty minutes a day. Such projects tend to be overestimated for the first week and underestimated for the year.
    - In practice, an obstacle may not need removing before you can get on. A shoot seldom shifts the stone above it, and reaches daylight by the side.
counsel:
  - The hexagram encourages you to set out and make yourself known to someone who can help, without waiting for your nerves to agree.
  - The book’s model here is someone who keeps adding small good things to the pile, and thinks none too slight to count.
unchanging: The climb itself may be the point for now, and a summit out of sight is no evidence of a wrong path.
relating:
  - Underneath, this may be about an ambition that you have hardly admitted to, pressing upward through more ordinary concerns.
  - The deeper concern may be whether all your small efforts are adding up to anything.
reflection:
  - What comes easily to you now that once seemed out of reach?
  - Which way is the light, for you?
followups:
  insight: Where have I been growing without noticing it?
  action: What small effort could I repeat until it adds up?
lines:
  - stance: advance
    image: someone starting to climb with the assent of those around them
    theme: taking encouragement at its word
    meaning:
      - The last permission still missing may be your own.
      - People further up can often see a beginner’s promise before the beginner can feel it.
    advice: Recall one encouraging thing that you were told, and act for a day as if it were accurate.
    followup: What would I begin if I believed the people who encourage me?
  - stance: advance
    image: a simple offering, made in trust on the way up
    theme: offering what you have so far
    meaning:
      - You see everything that your offering lacks, whereas others see only what it is.
      - Where trust already exists, extra decoration mostly serves to calm the giver.
    advice: Show something to one trusted person a stage earlier than you usually would.
    followup: What could I offer now, without dressing it up?
  - stance: advance
    image: someone climbing into an empty town
    theme: using an easy opening with open eyes
    meaning:
      - After bracing for resistance, meeting none can feel oddly like a disappointment.
      - An unopposed advance tells you that a place is available, and little about what it is worth.
    advice: Take the next step, and ask someone who was there before you why they moved on.
    followup: How can I tell whether this easy opening is one I want?
  - stance: hold
    image: a king making an offering on Mount Qi, in his homeland
    theme: dedicating your progress to something larger
    meaning:
      - A gain that is never marked can fail to register, leaving you feeling perpetually behind.
      - Effort sits more lightly when it is on behalf of something besides your own standing.
    advice: Tell one person from your earlier days exactly what their help made possible.
    followup: How could I mark how far I have come?
  - stance: advance
    image: someone climbing a flight of stairs at an even pace
    theme: taking the steps in their order
    meaning:
      - Stairs mean that others have come this way, so you may not need to invent a route.
      - A stage that feels like a formality can be what the next one rests on.
    advice: List the remaining steps, then cover up all but the first.
    followup: What is the very next step from where I stand?
  - stance: caution
    image: someone still climbing after dark
    theme: checking what the climb is for
    meaning:
      - When more has become a habit, no particular height is likely to feel like arriving.
      - Without anything to see by, effort can feel like progress whichever way it is heading.
    advice: Write down what would count as enough, and which standards you would keep even then.
    followup: What can I steer by when I cannot see the top?
