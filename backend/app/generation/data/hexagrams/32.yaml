number: 32
name: Duration
stance: hold
picture: Thunder and wind cross the land together, never still for a moment, and have been keeping each other company since weather began.
gentle_theme: the ordinary routines that keep you company from day to day
situation:
  - It describes the long middle of something, after the novelty has gone and while no end is in view.
  - This is a situation shaped by repetition, in which what happens most days counts for more than what happened once.
topics:
  relationship:
    - Between people, this looks past the best day and the worst to the usual one. Years together create no duty to continue, so it asks whether you would choose that day again.
    - In a relationship, it can mean that staying close involves getting to know each other more than once. Loyalty to who someone used to be can make it harder to meet them now.
  work:
    - At work, this can be the plateau on which skill keeps growing after it has stopped feeling like growth. A comparison with last year may be fairer than one with last week.
    - In working life, it often concerns what you are becoming known for. Reputations tend to be made of things done so regularly that the person doing them has stopped noticing.
  decision:
    - In a decision, it suggests picturing the third year of each option as well as the first month. You are choosing a set of routines at least as much as an event.
    - When you are choosing, it asks what thread runs through the choices you are still glad of. Keeping to that thread can sometimes mean staying and sometimes mean a large change.
  feeling:
    - Inwardly, this can be a mood that has been around long enough to pass for your character. It may be renewed each day by something small, and that is easier to alter.
    - With feelings, it separates weather from climate. One stormy evening may say little, while something mild that is there every morning can deserve more attention than it gets.
  other:
    - In daily life, this often favours a rhythm over a resolution. Something that has its own hour and place no longer has to be decided on each time.
    - In practical matters, it asks who or what keeps a thing going once it has been set up. The version that survives a tired week may be the one worth building.
counsel:
  - The hexagram recommends both holding steady and having somewhere to go, since repetition without an aim is only a rut.
  - The old advice is to know your bearing so well that a gust can change your step without changing where you are headed.
unchanging: The present pattern may be one that maintains itself, which is a comfort or a prompt depending on how well it suits you.
relating:
  - Underneath, this may be about what can be counted on to be there again tomorrow.
  - In the background there may be a long-running pattern, of which the present question is the latest instance.
reflection:
  - If this week were repeated for five years, what would it build?
  - What has stayed the same in you through every change so far?
followups:
  insight: What keeps this pattern going in my life?
  action: How can I find a rhythm that I would be glad to keep?
lines:
  - stance: caution
    image: someone digging deep for constancy on the very first day
    theme: letting commitment grow by stages
    meaning:
      - Asking for permanence early is often an attempt to skip the uncertain part in which trust is made.
      - A vow that is too large for its age can make one ordinary lapse feel like the end.
    advice: Commit to a fortnight at a time, and renew the arrangement if it suits you.
    followup: What size of commitment fits the stage I am at?
  - stance: hold
    image: an old regret, growing fainter with the days
    theme: letting ordinary days outweigh an old mistake
    meaning:
      - A lapse takes up a smaller share of the story with every sound day added after it.
      - You may still be apologising for a version of yourself that your habits have already replaced.
    advice: When you miss a day, pick up at the usual level and add no penalty.
    followup: Which of my habits is already putting things right?
  - stance: caution
    image: someone whose principles change from one day to the next
    theme: keeping one promise in every mood
    meaning:
      - Each exception has its reason from the inside, while from outside only the pattern shows.
      - Blowing hot and cold, whoever does it, can be harder to live with than a plain no.
    advice: Go through what you have said yes to, and openly take back whatever you do not mean.
    followup: What could I promise and still keep on a bad day?
  - stance: withdraw
    image: a hunter keeping watch over a hunting ground with no game in it
    gentle_image: a hunter keeping watch over a quiet field
    theme: looking somewhere else for what you need
    meaning:
      - A familiar search can be so comfortable that its lack of results stops being questioned.
      - Time already spent in a place does not oblige that place to produce anything.
    advice: Recall when you last saw a real sign here, and give one afternoon to different ground.
    followup: Where else might I find what I have been looking for?
  - stance: caution
    image: two people in one household, keeping the same principles in different roles
    theme: checking whose turn it is to decide
    meaning:
      - The reliability that serves you when helping can become a hiding place when the call is yours.
      - A rule borrowed from someone you admire may suit their position and do damage in yours.
    advice: Find one matter in which you defer out of habit, and work out your own view.
    followup: Where do I need to use my own judgement instead of custom?
  - stance: caution
    image: someone constantly shaken up, with no interval in which to settle
    theme: giving things time to settle
    meaning:
      - After enough commotion, calm can feel like something going wrong, and so it gets stirred again.
      - A question reopened every night never gets to show how its answer would have worked.
    advice: Pick one arrangement that does you good, and exempt it from review for a month.
    followup: How can I make one part of my life dependably calm?
