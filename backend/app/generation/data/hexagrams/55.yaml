number: 55
name: Abundance
stance: advance
picture: Lightning and thunder arrive in the same instant, and for that instant the whole landscape is lit and ringing.
gentle_theme: having a great deal to take in at once
situation:
  - It describes a noon, when a great deal is happening at once and you are standing in the middle of it.
  - This is a time so full that its contents get in each other’s light, and plenty can be hard to tell from overload.
topics:
  relationship:
    - Between people, this can be a spell of high intensity, when much is felt and little stays hidden. Things are sayable in such a light that may be awkward to raise afterwards.
    - In a relationship, a crowded life can act as a screen. Two people may share any number of plans, guests and errands, and seldom get a clear look at each other.
  work:
    - At work, demands and openings may be peaking together. The scarce thing is then your attention, and some perfectly good opportunities may have to go unpicked.
    - In working life, this can be a moment when you are unusually visible. Notice of that kind does not store well, so it is worth knowing what you want to spend it on.
  decision:
    - In a decision, you may already have as much information as you can use. Beyond that point, each further opinion tends to hang another curtain.
    - When you are choosing among several good things, the difficulty is often sorrow for the ones left over. That pang can come with a sound choice as easily as a poor one.
  feeling:
    - Inwardly, everything may be turned up at once, the welcome feelings along with the rest. Being overwhelmed by a full life does not make you ungrateful for it.
    - As a state of mind, this can be missing something while you still have it. Rehearsing a loss seldom makes it lighter, and it takes up the hour that you were given.
  other:
    - In daily life, this can be like a glut from the garden, with more ripe at once than you can use. Inviting people in may work better than trying to preserve it all.
    - In practice, it suggests giving your brightest hours to the largest matter. Small jobs can be done at dusk, and they readily eat the middle of the day if allowed.
counsel:
  - The hexagram tells even a king not to grieve, and asks you to take the central place while the light is on it.
  - The book’s model here is a judge, who sees the facts as lightning shows them and lets action follow as promptly as thunder.
unchanging: The sun seems to pause at noon, and this may be as complete a view of the matter as you need.
relating:
  - Underneath, this may be about having a great deal on your hands, and feeling that all of it depends on you.
  - In the background there may be a remembered or imagined high point, against which everything else is being measured.
reflection:
  - What do you have plenty of today that you once went without?
  - Out of everything calling for you, what deserves the best of the light?
followups:
  insight: What is all this activity keeping me from seeing?
  action: How can I make full use of what I have right now?
lines:
  - stance: seek_help
    image: someone meeting a master who is their match, and staying ten days
    theme: joining forces for a set time
    meaning:
      - The part that you find hardest may be the very part that somebody else enjoys.
      - Knowing that an alliance has an end can free both sides to give it everything.
    advice: Propose one short joint effort, with a day fixed for looking at how it went.
    followup: Whose strengths would fit well with mine just now?
  - stance: hold
    image: screens hung so thickly that the stars of the Plough show at noon
    theme: letting your good faith become visible
    meaning:
      - Where people cannot see clearly, they tend to fill the gap with whatever they already fear.
      - Being misread makes you want to push closer, which in poor light can look like a threat.
    advice: Make one thing easy to verify, and leave people to look in their own time.
    followup: How can I show good faith without pressing my case?
  - stance: withdraw
    image: someone with a broken right arm, behind curtains that turn noon to starlight
    gentle_image: someone resting behind curtains at noon
    theme: standing down while you lack the means
    meaning:
      - Knowing just what to do and being unable to do it is easily confused with failing.
      - Carrying on as though nothing were missing can hide the problem from those who could make allowances.
    advice: Tell whoever is counting on you what you cannot do at present, without apologising for it.
    followup: What can I excuse myself from until I have the means again?
  - stance: seek_help
    image: two equals meeting among the screens, under stars that show at noon
    theme: comparing notes with an equal
    meaning:
      - When everyone behaves as though it were daylight, one person who admits the dark is a great relief.
      - A confusing time can introduce you to an ally whom easier days would have hidden.
    advice: Ask someone in a position like yours whether they have noticed the same thing.
    followup: Who could help me check what I think I am seeing?
  - stance: seek_help
    image: brilliant people being brought in, amid celebration and praise
    theme: inviting in people who outshine you
    meaning:
      - Another person’s light can feel like a threat until you notice how much it lets you see.
      - Able people are asked less often than you might suppose, and many are pleased when it happens.
    advice: Ask the person you slightly envy for their view, and give them the credit for it.
    followup: Whose talent could I invite into this?
  - stance: caution
    image: a vast roof over a screened, silent house, with nobody to be seen inside
    gentle_image: a large house with its screens drawn
    theme: opening your door again
    meaning:
      - Having enough to need nobody can remove all the small reasons for which people used to meet.
      - Each screen may have gone up for a sensible reason, and together they shut out everyone.
    advice: Invite someone in before you feel that everything is fit to be seen.
    followup: How can I let people back into my life?
