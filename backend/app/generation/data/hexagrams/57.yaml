number: 57
name: The Gentle
stance: hold
picture: One wind follows another across a field, never seen itself, finding every gap in the hedge and leaning all the grass one way.
gentle_theme: gentleness, and how far a soft word can reach
situation:
  - It describes influence that works by seeping in, so that nobody can afterwards name the day on which things changed.
  - This is a situation shaped by atmosphere, where tone, habit and small hints carry more than anything announced.
topics:
  relationship:
    - Between people, the everyday tone often says more than the occasional big talk. How you greet someone, repeated a few hundred times, can become the climate that you both live in.
    - In a relationship, you may be quick to sense what is wanted and bend to it. That is a gift, so long as your own wishes are also put into words.
  work:
    - At work, an idea often gets in through several small conversations before any meeting. Hearing it come back as someone else’s suggestion can be a sign that it has taken.
    - In working life, it favours learning how a place really runs before trying to move it. The gap that lets you in may be nowhere near the front door.
  decision:
    - In a decision, a faint preference that keeps returning may be better evidence than a strong one that came once. Noting which way you lean each morning can reveal the prevailing wind.
    - When you are choosing, other people’s opinions may have drifted in so gradually that they sound like yours. It can help to ask of each reason whose voice it comes in.
  feeling:
    - Inwardly, a mood with no obvious cause may have come in like a draught. What you read, hear and tell yourself each day is a good place to feel for the gap.
    - As a state of mind, this can be something that resists being tackled head-on. Curiosity, brought back to it for a few minutes at a time, often gets further in.
  other:
    - In daily life, a small change to your surroundings may do more than a resolution. Whatever is left within easy reach gets to persuade you all day long.
    - In practice, this can be a matter for the friendly second and third enquiry. Many things are stuck only because nobody has kept them in anyone’s mind.
counsel:
  - The hexagram expects small gains, and favours having one aim and one good adviser, so that being flexible does not become drifting.
  - The old advice is to say the thing again and then follow it through, since once is seldom enough for anything to sink in.
unchanging: A wind shows only in what it moves, so your effect may be easier to find in small shifts than in any reply.
relating:
  - Underneath, this may be about how far you shape your surroundings and how far they have been shaping you.
  - In the background there may be a wish to be understood without having to raise your voice.
reflection:
  - Which way have your small daily choices been blowing?
  - What has been influencing you without ever announcing itself?
followups:
  insight: What effect am I having that I do not see?
  action: Where could I make a difference by being mild and persistent?
lines:
  - stance: hold
    image: someone stepping forwards and then backwards, beside a soldier who stands firm
    theme: standing by one choice for a while
    meaning:
      - Whichever way you step, the merits of the other way come into view and call you back.
      - Going to and fro can cover the distance of the whole journey without leaving the spot.
    advice: Pick a course for three days, and save any second thoughts on paper until they are up.
    followup: What would help me stick with a choice once I have made it?
  - stance: seek_help
    image: someone crouching beneath a bed, with a throng of scribes and shamans called in
    gentle_image: someone consulting a throng of advisers
    theme: getting help to name what is hidden
    meaning:
      - Something unnamed can colour everything, and often turns out to be quite small once it is found.
      - Some troubles need both a person who checks the facts and a person who senses the mood.
    advice: Describe what is bothering you to one practical friend and one intuitive one.
    followup: Who could help me get to the bottom of my unease?
  - stance: caution
    image: someone yielding over and over again
    theme: giving an answer that you mean
    meaning:
      - Each concession can seem too small to refuse, while the total is more than you would ever grant.
      - A quick yes buys a moment’s ease, and leaves people planning around something that is not true.
    advice: Where it is safe to, answer the next request by saying that you need to think.
    followup: How can I stop agreeing to things that I do not want?
  - stance: advance
    image: a hunt that brings in three kinds of game
    theme: acting on what you have patiently learned
    meaning:
      - Time spent listening and watching may have taught you exactly where to look.
      - Needs that you have been treating as rivals might all be served by the same outing.
    advice: Write down three things that you want, and look for one step that touches them all.
    followup: Which single effort could meet several of my needs?
  - stance: advance
    image: a day of renewal, with three days taken before it and three after
    theme: making a carefully prepared correction
    meaning:
      - How something began has less hold over it than you may have been assuming.
      - A fresh start is more like a week than a moment, and the later days get forgotten.
    advice: Put three dates in the diary, to prepare, to switch over and to review.
    followup: How can I reset something that I began badly?
  - stance: caution
    image: someone crouching so long beneath the bed that their money and axe are gone
    gentle_image: someone searching under a couch
    theme: taking back your power to decide
    meaning:
      - Searching for the cause behind the cause can use up the strength that was meant for the remedy.
      - Making yourself small may have felt safe at first, and its price tends to keep rising.
    advice: Settle one minor matter today without researching it or asking anyone’s permission.
    followup: How can I start trusting my own judgement again?
