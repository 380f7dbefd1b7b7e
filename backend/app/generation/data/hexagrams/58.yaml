number: 58
name: The Joyous
stance: advance
picture: Two lakes lie open to the sky with a channel between them, and each tops up the other as it runs low.
gentle_theme: the comfort of talking with someone who is easy company
situation:
  - It describes a time of exchange, when things take their shape from being talked over and moods pass easily between people.
  - The theme is enjoyment, with all its different sources, and the part that it plays or has stopped playing here.
topics:
  relationship:
    - Between people, this asks about the plain matter of whether you have fun. A bond can be so thoroughly worked on and worried over that nobody remembers to enjoy it.
    - In a relationship, it points to talk that flows both ways. If one of you is always the entertainer or always the audience, swapping places can be refreshing for both.
  work:
    - At work, the informal conversation may be where things really move. A problem described over lunch can get an answer that it never got as an agenda item.
    - In working life, the part that you would happily talk about unpaid is worth noticing. Enthusiasm is hard to fake, and people often remember it longer than credentials.
  decision:
    - In a decision, delight counts as evidence, although it looks flimsy on a list of pros and cons. A friend may be able to tell you which option changes your voice.
    - When you are choosing, it separates what would please you from what would be pleasant to announce. The announcement lasts an afternoon, and you live in the rest.
  feeling:
    - Inwardly, you may be treating gladness as something to be earned once the problems are solved. It can sit alongside them, and a laugh does not cancel anything serious.
    - As a state of mind, this can be a feeling that wants an outlet. Even happiness can go stale when it is told to nobody, like a lake with no channel.
  other:
    - In daily life, this can be a reason to do the thing the enjoyable way, even if that is slower. What you like doing tends to get done again.
    - In practice, a friendly word may open more than a formal request. People often have some discretion, and like to use it for those who treat them as people.
counsel:
  - The hexagram encourages you to be open and warm, while keeping a few things that you would not say just to be liked.
  - The old advice is to learn in company, talking a thing over and trying it out with friends until it becomes yours.
unchanging: The matter may be lighter than you have been treating it, and in need of a good conversation more than a solution.
relating:
  - Underneath, this may be about wanting more enjoyment than you have felt entitled to ask for.
  - In the background there may be a conversation that you long to have, with someone who answers in kind.
reflection:
  - When did you last lose track of time in good company?
  - What would you still enjoy if you could tell nobody about it?
followups:
  insight: What really gladdens me, as opposed to distracting me?
  action: How can I bring more lightness and conversation into this?
lines:
  - stance: hold
    image: someone glad in a simple way, in harmony with those around them
    theme: enjoying what needs no improving
    meaning:
      - Contentment makes so little noise that it can be mistaken for nothing happening.
      - When you are not angling for anything, people can relax, and so can you.
    advice: Do one thing that you like today without recording it or making it useful.
    followup: How can I make room for the simple things I enjoy?
  - stance: advance
    image: a gladness shared between people who trust each other
    theme: being sincere about what you enjoy
    meaning:
      - Being liked only reassures you when the person being liked is really you.
      - Where there is trust, a disagreement can be aired without spoiling the pleasure of the company.
    advice: Own up to one real preference, where you would usually say that you do not mind.
    followup: How can I be more myself with the people I enjoy?
  - stance: caution
    image: someone coming round in search of joy
    theme: noticing the lack behind the craving
    meaning:
      - Pleasure tends to come as a side effect, and thins out when it is chased directly.
      - Reassurance that you had to go and fetch seldom lasts the journey home.
    advice: When you next reach for a quick lift, wait five minutes and name what you feel.
    followup: How can I meet the need that I keep distracting myself from?
  - stance: withdraw
    image: someone weighing one joy against another, not yet at peace
    theme: giving up the pleasure that costs too much
    meaning:
      - The option that needs a fresh justification every day may be the one that disagrees with you.
      - Keeping both pleasures open can stop you from tasting either.
    advice: Put the more doubtful one out of reach for a week, and notice your mood.
    followup: Which pleasure would I be relieved to give up?
  - stance: caution
    image: someone placing their trust in the very thing that strips them bare
    gentle_image: someone considering where to place their trust
    theme: being choosier about where your trust goes
    meaning:
      - What takes a little at a time, and takes it pleasantly, may never set off an alarm.
      - Your own good faith can lead you to supply excuses that have not been earned.
    advice: Compare your energy, means and friendships with how they stood before this came along.
    followup: How can I protect myself from what drains me while it charms me?
  - stance: caution
    image: a joy that lures someone along, a little further each time
    theme: choosing your own moment to stop
    meaning:
      - Wanting the next one can carry on long after you have stopped liking the last.
      - An agreeable current can take you a long way without ever asking where you meant to go.
    advice: Decide when you are stopping before you start, and have something good to go on to.
    followup: How can I tell when I am choosing and when I am being led?
