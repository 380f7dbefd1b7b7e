number: 36
name: Darkening of the Light
stance: caution
picture: The sun has gone down into the earth, where it burns as before, like embers banked under ash for the night.
gentle_picture: A light is sheltered within the earth, like embers kept warm in a hearth overnight.
gentle_theme: feelings that you keep private, and the warmth that you protect
situation:
  - It describes a time when there is a wide gap between what you can see and what you feel able to show.
  - This is a situation in which something bright has gone under cover, and being unseen is easily confused with being gone.
topics:
  relationship:
    - Between people, this can mean making yourself smaller to keep things calm. If you have to watch every word around someone, that is worth telling a person with whom you do not.
    - In matters of closeness, it can point to a hurt that taught you to keep your warmth covered. It is fair to let trust be earned, a little at a time, before uncovering it.
  work:
    - At work, this can be a setting where seeing a problem is less welcome than overlooking it. Your own notes and a friend outside can keep your sense of what is normal intact.
    - In working life, it often marks a spell when ability goes unused or uncredited. The risk is that you adopt the place’s estimate of you and carry it to the next one.
  decision:
    - In a decision, it separates making up your mind from announcing it. You may need to think and prepare with one or two trusted people before anybody else has a say.
    - When a choice follows a hurt, every option can look dimmer than it is. It may help to recall what you wanted before you were discouraged, and give that a vote.
  feeling:
    - Inwardly, this can be the tiredness of looking fine. Keeping up a face takes real effort, and even one place where you can put it down may make a difference.
    - Emotionally, it can be a flatness that has settled over something sore. What you cannot feel at present need not be lost, and a long spell of it deserves someone’s help.
  other:
    - In daily life, this can mean that something you care about is getting a cold reception. It may do better among a few who understand it than out in the wind.
    - In practical matters, it suggests the pace of someone walking at night. Shorter stages, familiar routes and less show can get you as far as the conditions allow.
counsel:
  - The hexagram calls the hardship by its name, and the thing it asks you to stay loyal to is your own perception.
  - The old advice is to shade the lamp and keep your eyes open, choosing for yourself who can be trusted with the light.
unchanging: A cover that was meant for one night can become a habit, so it is worth asking how long yours has been on.
relating:
  - Underneath, this may be about a hurt that has had little acknowledgement, and the wariness it left behind.
  - In the background there may be a part of you that has been kept out of sight for its own protection.
reflection:
  - With whom do you not have to dim yourself at all?
  - What do you know to be true, even where it is not welcome?
followups:
  insight: What have I been keeping alight out of sight?
  action: How can I protect myself without cutting myself off?
lines:
  - stance: withdraw
    image: a wounded light flying with drooping wings, and a hungry traveller on the road
    gentle_image: a bird flying low, and a traveller on the road
    theme: moving to safer ground despite the talk
    meaning:
      - Whoever notices harm first has to act before there is proof enough to satisfy the onlookers.
      - The discomfort of moving away is felt at once, whereas the damage avoided never shows.
    advice: Work out what you would need for a lean stretch, and who could help you with it.
    followup: What would sustain me while I move away from what harms me?
  - stance: seek_help
    image: someone wounded in the left thigh, and a strong horse close by
    gentle_image: a traveller with a strong horse close by
    theme: taking the strongest help on offer
    meaning:
      - A hurt that you can still walk on is easily judged too small to deserve help.
      - Borrowed strength counts in full, and it can cover ground that grit alone would not.
    advice: Think of the most capable person or service you know, and tell them the unsoftened version.
    followup: Who is strong enough to carry some of this for me?
  - stance: advance
    image: a hunt in the south that comes upon the great ringleader
    gentle_image: a hunting party in the south
    theme: naming the cause without rushing the repair
    meaning:
      - Seeing where the harm came from can lift a blame that you had been giving yourself.
      - Understanding can arrive in an afternoon, while the flinch it explains takes much longer to fade.
    advice: Put what you have discovered into one sentence, and choose just one thing to change first.
    followup: How can I act on what I now understand, at a safe pace?
  - stance: withdraw
    image: someone who has seen the heart of the harm, at the courtyard gate
    gentle_image: someone standing thoughtfully at the courtyard gate
    theme: believing what you have seen up close
    meaning:
      - The hope that it is all a misunderstanding can be the last thing keeping someone in place.
      - You do not need anyone’s admission before you are allowed to act on what you know.
    advice: Tell someone safe what you have seen, and work out together what a way out would involve.
    followup: What would a safe way out look like for me?
  - stance: hold
    image: Prince Ji at a tyrant’s court, hiding a clear mind behind a disguise
    theme: keeping your own mind while seeking safety
    meaning:
      - What you have had to say or seem under pressure is not the measure of who you are.
      - A disguise stays a disguise more easily when one other person knows who is inside it.
    advice: Keep up one contact outside the situation with whom you can say what you really think.
    followup: How can I stay myself while I look for safer ground?
  - stance: caution
    image: a darkness that first climbs to the sky and afterwards sinks into the earth
    gentle_image: the turning of day and night
    theme: placing your hopes away from what dims others
    meaning:
      - Whatever rises by belittling others can look impressive while having nothing of its own to stand on.
      - Being the favourite of someone overbearing can feel like shelter, but it ties your footing to theirs.
    advice: If someone regularly leaves others feeling smaller, move one of your plans out of their hands.
    followup: How can I depend less on what diminishes me?
