number: 16
name: Enthusiasm
stance: advance
picture: Thunder breaks out of the ground like the first beat of a drum, and everything that lay still all winter starts to move.
gentle_theme: whatever lifts your spirits, even for the length of a song
situation:
  - It describes a time when feeling is the moving force, and a picture of what could be is more vivid than what is.
  - This is a situation charged with anticipation, the kind that passes from person to person faster than reasons do.
topics:
  relationship:
    - Between people, this can point to the need for something to look forward to. Shared fun is sometimes treated as a reward for solving problems, when it may supply the energy to solve them.
    - In a relationship, it can mean being carried along by the story of what you might be to each other. Such delight lasts better when it keeps meeting the actual person.
  work:
    - At work, a sound case may be lacking only a pulse. People who nod at the figures often start to move when they hear why the thing excites you.
    - In working life, it suggests going where the appetite already is. A project that people talk about unprompted can cover in a week what a dutiful one covers in months.
  decision:
    - In a decision, the option that makes you talk faster is telling you something. Excitement is good evidence about what you want, and rather poor evidence about how long things take.
    - When you are choosing, it asks whether you are drawn to the doing or to the announcement. Imagining an uneventful Tuesday, a year in, can separate the two.
  feeling:
    - Inwardly, this can be energy that has been pent up and wants a way out through the body. Singing, dancing or a fast walk may reach what thinking has not.
    - As a state of mind, it concerns what moves you. If little does just now, enthusiasm can often be caught from someone else more easily than it can be manufactured alone.
  other:
    - In daily life, this can mean that rhythm would do more for you than resolve. A chore with a set time, some music and a companion needs very little forcing.
    - With practical plans, it often calls for a sense of occasion. Giving the thing a name and a starting day lets other people get excited about it too.
counsel:
  - The hexagram appoints its local lords before it marches, so that something is in place to carry on when the first thrill fades.
  - The book’s model here is the early kings, who turned high feeling into music and dedicated it to what they most honoured.
unchanging: The eagerness may still be all in the imagination, a drumbeat that has yet to be given anything to accompany.
relating:
  - Underneath, this may be about a longing to feel wholehearted, and to be moved without having to push yourself.
  - In the background there may be a vivid picture of how things could be, which colours how you see them now.
reflection:
  - What do you find yourself doing without needing to be persuaded?
  - Which part of this would you still love once the novelty had gone?
followups:
  insight: What does my excitement, or the lack of it, tell me?
  action: How can I give my enthusiasm a rhythm that lasts?
lines:
  - stance: caution
    image: someone crowing aloud with delight
    theme: saving the announcement until there is substance
    meaning:
      - Telling people can deliver so much of the reward that little appetite is left for the doing.
      - A celebration held too early turns any later change of plan into a public climbdown.
    advice: Complete one real piece of this before you mention it again.
    followup: What am I hoping to get from telling people about this?
  - stance: hold
    image: someone set firm as stone, who does not wait for the day to end
    theme: trusting your own reading amid the excitement
    meaning:
      - Being the one person unmoved can feel like coldness, though it lets you see the current.
      - You may already know what you think, and further waiting would mostly give the mood time to work.
    advice: Record your own view before you hear anyone else’s, and go by it today.
    followup: What can I see when I stand apart from the general mood?
  - stance: caution
    image: someone gazing upward for their delight, and slow to move
    theme: finding a pleasure that needs no permission
    meaning:
      - When a good day depends on being noticed, most of it gets spent in checking.
      - Hoping to be picked can feel like taking part, while the time for acting goes by.
    advice: Make one plan for this week that goes ahead whoever does or does not respond.
    followup: What would I start if I stopped waiting to be chosen?
  - stance: advance
    image: friends drawing together around one person, like hair on a pin
    theme: letting your conviction gather people
    meaning:
      - Scattered goodwill often needs only one person who is unembarrassed about caring.
      - You may be looking around for the source of the energy without realising that it is you.
    advice: Name a time and a place, and invite people as though you expect them.
    followup: What could gather around me if I showed how much I care?
  - stance: hold
    image: someone holding steady through a long-standing illness
    gentle_image: someone holding steady from day to day
    theme: pacing yourself under a long strain
    meaning:
      - Other people’s high spirits can be lonely when your own strength is all going into keeping up.
      - A pressure that never becomes a crisis can go for years without getting the attention it deserves.
    advice: Tell someone about the burden that you have stopped mentioning because it is always there.
    followup: What would lighten the strain that I have grown used to?
  - stance: withdraw
    image: a delight that has gone dark
    gentle_image: a celebration that has run late into the evening
    theme: waking from a spent excitement
    meaning:
      - You may be chasing the memory of how this first felt, more than anything it offers now.
      - The flat moment when a spell breaks is also the moment when you can choose again.
    advice: Next time, compare how you expected to feel with how you feel an hour afterwards.
    followup: What am I still doing that I no longer enjoy?
