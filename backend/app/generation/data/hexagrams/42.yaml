number: 42
name: Increase
stance: advance
picture: Wind drives the thunder on and thunder whips up the wind, each lending the other more than it had alone.
gentle_theme: kindness given and kindness received
situation:
  - It describes a time when one thing feeds another, so that whatever receives attention tends to gather more.
  - The theme is a flow from where there is plenty to where there is room, and your place somewhere along it.
topics:
  relationship:
    - Between people, this can be the kind of spiral in which one generous reading invites another. Somebody has to go first, and it is usually easiest for whoever has more to spare that day.
    - In a relationship, it asks whether each of you is becoming more through the other. Good signs can include new interests, more friends and a greater readiness to try things.
  work:
    - At work, this can be a spell when effort goes further than usual. It may be best spent on things that outlast it, such as a skill, a tool or someone you train.
    - In working life, it often favours sending resources downward, to the beginners and the basics. What is added at the roots tends to show in every branch.
  decision:
    - In a decision, it asks which option would leave you with more to give. It can be easy to count what might be lost and forget to count what might grow.
    - When you are choosing, caution learned in a leaner time may still be setting the limits. It is worth checking what support you have now, as it may be more than you had then.
  feeling:
    - Inwardly, this can mean that feelings are amplifying one another, in whichever direction they started. One small good thing, done early in the day, may travel further than you would expect.
    - Emotionally, it can be a wish for more life than you have been allowing yourself. Even envy may be useful here, as a pointer to something that you could learn or try.
  other:
    - In daily life, this can be a little surplus of time, space or energy. Unless it is given a purpose, it tends to be absorbed without leaving a trace.
    - In practical matters, it often points to two efforts that could help each other. Joined up, an errand and a friendship or a chore and an interest may both go better.
counsel:
  - The hexagram favours setting out and even fording the big river, since a following wind is only of use to someone under way.
  - The old advice is to copy a good thing as soon as you see it, and drop a fault with as little ceremony.
unchanging: More of everything is not a direction, so it may fall to you to say what is worth increasing.
relating:
  - Underneath, this may be about a wish to grow, and to have something over to give.
  - In the background there may be a question of what you have been given, and what you feel it asks of you.
reflection:
  - What do you have more of than you need just now?
  - Whom do you admire, and which of their habits could you borrow?
followups:
  insight: What is growing in my life, and what is feeding it?
  action: Where would a little more from me do the most good?
lines:
  - stance: advance
    image: someone breaking ground for a great work
    theme: beginning something on a generous scale
    meaning:
      - A large aim can attract help and energy that a timid version of it never would.
      - The size of the foundations decides what can be built later, and you are at that stage.
    advice: Sketch the full-sized version of your idea, and do its first hour of work.
    followup: What would I begin if I took my chance seriously?
  - stance: hold
    image: the gift of a precious tortoise, and a king making an offering
    theme: receiving good fortune with steady habits
    meaning:
      - Luck tends to stay useful in the hands of people who remember that it was luck.
      - A gift can arrive in a day, while becoming its good keeper takes much longer.
    advice: Thank one person who had a hand in what you have, and keep tomorrow’s routine as it was.
    followup: How can I make lasting use of what I have been given?
  - stance: advance
    image: someone reporting hard events to the duke, with a jade tablet in hand
    gentle_image: someone bringing a report to the duke, with a jade token in hand
    theme: making honest use of a hard experience
    meaning:
      - Gaining something from a bad time does not mean that you have to be glad it happened.
      - Trouble can hand you unusual latitude, which stays safe for as long as you use it openly.
    advice: Name one thing that a setback left you with, and tell someone how you mean to use it.
    followup: How can I put what a setback gave me to good use?
  - stance: advance
    image: a go-between advising the duke while the capital is being moved
    theme: speaking fairly for all sides
    meaning:
      - Belonging wholly to neither side can feel awkward, yet it is why both can hear you.
      - People can accept a large upheaval when they believe that their part was truly passed on.
    advice: Before you recommend anything, put each side’s concern in words that they would accept.
    followup: How can I help others through a change that affects us all?
  - stance: advance
    image: someone with a kind heart, who gives without needing to ask
    theme: acting on a kind impulse
    meaning:
      - Generous thoughts are more often lost to hesitation than to selfishness.
      - When you want the other person’s good, a clumsy gesture tends to carry it well enough.
    advice: Do the kind thing that has already crossed your mind, before you have time to refine it.
    followup: What kindness have I been thinking about and not yet done?
  - stance: caution
    image: someone with a restless heart, who gathers and passes nothing on
    theme: giving something back before asking for more
    meaning:
      - Being helped for long enough can make help feel like weather, with nobody behind it to thank.
      - Reaching always for the next gain can leave you with many dealings and no defenders.
    advice: Return one favour that is overdue, and attach no request to it.
    followup: Where have I been receiving more than I return?
