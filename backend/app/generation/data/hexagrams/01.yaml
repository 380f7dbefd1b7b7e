number: 1
name: The Creative
stance: advance
picture: Sky stands above sky, wheeling through one day after another with nothing outside it to push it along.
gentle_theme: the wish to be doing something, and the energy that wish takes
situation:
  - It describes a time when something could exist that does not yet, and the impulse behind it is coming from you.
  - This is a situation with plenty of energy and no set form, so whatever you do repeatedly tends to become its shape.
topics:
  relationship:
    - Between people, this can mean being the one who says what they want first. Leave a real gap afterwards, because a strong lead can be mistaken for a settled plan.
    - In a relationship, it points to warmth that you bring on purpose and keep bringing. It is worth checking that the other person has room to start things too.
  work:
    - At work, this favours the proposal nobody has asked for yet. A rough version with your name on it can do more than a wait for permission.
    - In working life, it can mean that your drive is the main resource on hand. Give it protected hours, or it may be spent on other people’s errands.
  decision:
    - In a decision, the options on the table may not be the only ones. You could be in a position to design another that suits you better.
    - When you are choosing, it asks which path you would still put effort into on a dull day, after the excitement of having chosen has worn off.
  feeling:
    - Inwardly, this can show up as restlessness or a short temper. Such moods are sometimes unused strength, and they ease once there is something worthwhile to spend it on.
    - As a state of mind, it can be the sense that everything depends on you. That conviction gives courage, and it can also make rest feel like failure.
  other:
    - In daily life, this can be the idea you keep describing to people and have not begun. It may need a first hour more than it needs further thought.
    - In practice, it often concerns something that moves only when you move it. Knowing that can save you from watching for a signal from elsewhere.
counsel:
  - The old advice is to renew your own strength daily, at a pace you could keep up for a long time.
  - The dragon of this hexagram hides, appears and flies by turns, so part of being strong is knowing which stage you have reached.
unchanging: With all this force and no stage singled out, the open matter may be what you want it for.
relating:
  - Underneath, this may be about wanting to be the author of your own course, after a spell of answering to events.
  - In the background there may be an ambition that is larger than the present question and is looking for an outlet.
reflection:
  - What would you begin if nobody else were going to?
  - Which effort would you gladly repeat every day for a year?
followups:
  insight: Where does my own strength come from at the moment?
  action: What could I set in motion without waiting for anyone?
lines:
  - stance: hold
    image: a dragon lying under the water, not yet ready to act
    theme: letting your strength grow in private
    meaning:
      - Having nothing to show can feel like having nothing, though much is forming out of view.
      - An idea brought out too soon has to spend its energy on defending itself.
    advice: Give it a private stretch of time before you ask anyone for a verdict.
    followup: How can I prepare while nobody is watching?
  - stance: seek_help
    image: a dragon appearing on the farmland, where a person of stature can be met
    theme: showing your early efforts to a mentor
    meaning:
      - You may have got as far as anyone can without being seen and answered.
      - Promise becomes useful on ordinary ground, among people who can tell you what it is good for.
    advice: Pick one person who is further along, and bring them a specific question.
    followup: Whose experience could help me take my next step?
  - stance: caution
    image: someone who strives all day and is still on the alert at dusk
    theme: staying alert without wearing yourself out
    meaning:
      - The strain may come from being between levels, with new demands and no new habits yet.
      - Some unease is fitting here, and it does not mean that you are doing badly.
    advice: Write down what needs watching tomorrow, so that the evening need not hold it.
    followup: How can I stay attentive and still get some rest?
  - stance: advance
    image: a possible leap from the deep pool, with no fault either way
    gentle_image: a dragon pausing above a pool
    theme: making an attempt you can take back
    meaning:
      - Wavering is natural at this point, since readiness is hard to measure from the bottom.
      - You may have more freedom than you think, including the freedom to try and return.
    advice: Look for a version of the leap that leaves your way back open.
    followup: How could I test my readiness without staking everything?
  - stance: advance
    image: a dragon soaring across the open sky
    theme: using your abilities at full stretch
    meaning:
      - When something comes easily after long effort, the ease is no reason to distrust it.
      - Habits of holding back, once sensible, may now be the only thing keeping you low.
    advice: Offer your best without apology, and seek out company that raises it further.
    followup: How can I make the most of what I do best?
  - stance: withdraw
    image: a dragon that climbs too high and comes to regret it
    gentle_image: a dragon very high in the sky
    theme: easing off before you overreach
    meaning:
      - The drive that brought you this far may have no sense of when to stop.
      - Beyond a certain point, further effort buys distance from other people and little else.
    advice: Decide what would count as enough, and check whether you have already passed it.
    followup: Where could I ease off and lose nothing that matters?
all_lines:
  stance: seek_help
  image: a flight of dragons with none at the head
  theme: sharing the lead
  meaning:
    - Strength that has been through every stage no longer needs to be in charge.
    - The whole effort may be ready to run on cooperation where it once ran on willpower.
  advice: Try handing one real decision to somebody else, and watch what that frees in you.
  followup: How could I share the lead without giving less?
