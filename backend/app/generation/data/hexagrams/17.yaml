number: 17
name: Following
stance: advance
picture: Thunder has sunk to the bed of the lake for the winter, and all that power now moves only as the water moves.
gentle_theme: going at a pace that you did not choose, and needing rest
situation:
  - It describes a time when something else is setting the pace, and your freedom lies in what you choose to move with.
  - The theme is being drawn along, by a person, a habit or a change of season, often before any decision has been noticed.
topics:
  relationship:
    - Between people, this can resemble a dance in which the lead changes hands. Adapting is a pleasure when it goes both ways, and worth questioning when it is always your turn.
    - In a relationship, it can mean keeping up with who someone is becoming. It is easy to stay loyal to an earlier version of them, or of yourself.
  work:
    - At work, the demand may be pointing somewhere other than your plan. What people keep asking you for is a trail, and it can be explored without signing anything.
    - In working life, it can mark a time to learn by going second. Since you pick up a guide’s habits along with their skills, their character is part of the bargain.
  decision:
    - In a decision, your feet may be ahead of your reasoning. Where your spare time and attention have been going lately can show which way you are already inclined.
    - When you are choosing, it asks whose footsteps are on each path. An expectation that you absorbed long ago can feel just like a preference until you ask where it came from.
  feeling:
    - Inwardly, this can mean letting a feeling lead for a little, to see where it is trying to take you. Envy may end at a wish, and irritation at a need for sleep.
    - Your energy has tides of its own, and they may not match the timetable. What looks like laziness can be an evening that is being treated as noon.
  other:
    - In daily life, this can be a day that goes better loosely held. One thing may lead to another in an order that you could not have planned.
    - In practice, there may be a well-worn way of doing this already. Using it saves your originality for the part that needs it.
counsel:
  - The hexagram encourages you to go with things on one condition, that what you stand for comes along unchanged.
  - The old advice is to go indoors when the light fades, trusting that some things move on while you sleep.
unchanging: The current may be carrying you well enough, with an occasional look at the bank to check where it is heading.
relating:
  - Underneath, this may be about how much of your direction is chosen and how much has been picked up from others.
  - In the background there may be a pull that you have felt for some time without giving it a name.
reflection:
  - What have you been following, judging by where your days go?
  - Where would things take you if you stopped rowing for a moment?
followups:
  insight: What is drawing me along at the moment?
  action: How can I adapt to this without losing my own direction?
lines:
  - stance: seek_help
    image: someone whose duties have changed, going out of the gate to mix with others
    theme: letting new company update your bearings
    meaning:
      - You may still be judging your days by the standards of a role that has ended.
      - People who never knew you in the old position can find it easiest to see the new one.
    advice: Accept one invitation that your old routine would have ruled out.
    followup: What does my changing role ask me to learn from others?
  - stance: caution
    image: someone who is tied to the youngster and loses the grown man
    theme: noticing what the easy choice displaces
    meaning:
      - Small wants tug at your sleeve like children, while a serious one may leave without any fuss.
      - What asks nothing of you is comfortable to keep, and it may be keeping you the same.
    advice: Give tomorrow’s best hour to the thing that you say matters most.
    followup: What am I missing while I hold on to what is easy?
  - stance: advance
    image: someone who is tied to the grown man and loses the youngster
    theme: siding with what helps you grow
    meaning:
      - Outgrowing something can feel like betraying it, even when nobody has done anything wrong.
      - In more grown-up company, feeling less clever than before is often a sign of learning.
    advice: Say a proper thank you, aloud or on paper, to whatever you have outgrown.
    followup: What am I ready to grow into, and at what price?
  - stance: caution
    image: a follower bringing in a catch, on a road that lies in the light
    theme: checking what the rewards are buying
    meaning:
      - It gets harder to see a fault in something once it has started paying you.
      - Success can replace your first reason so smoothly that you never notice the exchange.
    advice: Explain the arrangement to an outsider, and note which part you want to skip.
    followup: How are the rewards affecting my judgement?
  - stance: advance
    image: trust being placed in what is excellent
    theme: steering by the best you know
    meaning:
      - Holding back belief protects you from disappointment, and also from being changed by anything good.
      - You may recognise the real thing by its making you want to do better, without feeling smaller.
    advice: Borrow one specific practice from someone you admire, and keep it for a week.
    followup: What have I found that deserves my full confidence?
  - stance: hold
    image: a bond tied fast, and a king making an offering on the western mountain
    theme: honouring only the ties you freely renew
    meaning:
      - Devotion and captivity can look alike from outside, and the difference is whether you could leave.
      - Something followed for long enough becomes part of you, until others may be taking their bearings from you.
    advice: Put a long commitment into today’s words, and see which of them you still mean.
    followup: Which of my loyalties would I choose all over again?
