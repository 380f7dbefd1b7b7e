number: 45
name: Gathering Together
stance: seek_help
picture: Streams from all around have run into one lake, until the water stands higher than the land beside its banks.
gentle_theme: the people who gather round, each with feelings of their own
situation:
  - It describes a time when people, hopes and resources collect in one place, and everything feels larger for being shared.
  - This is an occasion, like a whole clan meeting at its temple, where everyone arrives with a history and an expectation.
topics:
  relationship:
    - Between people, this can be about everyone else who comes with the bond. Family, friends and old loyalties may be present in a conversation that seems to involve only two.
    - In a relationship, it points to the small rituals that say you belong together. A regular meal or call can carry affection through weeks in which nobody finds the words.
  work:
    - At work, this often means that the knowledge exists but is spread across several heads. An hour with all of them in one room may do more than a month of messages.
    - In working life, it can be a reason to go where your field congregates. Openings tend to circulate among people who have seen each other’s faces.
  decision:
    - In a decision, each option may come with its own company. It can help to picture who would be round the table, and who you become among them.
    - When you are choosing, it raises the cost of hedging. Effort divided between several possibilities may never collect deeply enough in one to show what it could be.
  feeling:
    - Inwardly, several small feelings may have pooled into one that seems too big for its cause. Tracing each stream back separately can make the level less alarming.
    - As a state of mind, this can be the wish to be counted in. A full diary may leave it untouched, while one place where you are expected can satisfy it.
  other:
    - In daily life, this may concern something that deserves to be made an event of. People often mean to meet for years, and lack only somebody to name a day.
    - In practice, it can mean bringing the scattered parts of a matter into one place. With the papers, dates and people side by side, what is missing tends to show.
counsel:
  - The hexagram favours turning up in person, seeking out whoever holds things together and bringing a contribution that costs you something.
  - The old advice is to keep your equipment in repair and allow for surprises, since feelings run higher wherever people collect.
unchanging: Everything needed may already be assembled, so that the open question is what it has all been brought together for.
relating:
  - Underneath, this may be about belonging, and about which people you think of as your own.
  - In the background there may be many hopes collected around one matter, giving it more weight than it would have alone.
reflection:
  - Whose company leaves you feeling gathered instead of scattered?
  - What matters enough to you to call other people together for it?
followups:
  insight: What do I most want to be part of?
  action: How can I bring the right people together around this?
lines:
  - stance: seek_help
    image: someone crying out in a wavering crowd, then laughing as a hand clasps theirs
    theme: calling out when your trust wavers
    meaning:
      - From outside, hesitation can look like lack of interest, so nobody knows to reach for you.
      - Doubt about your welcome tends to grow in private and shrink at the first real contact.
    advice: Tell one friendly person that you are in two minds, and let them answer.
    followup: How can I let it be known that I want to be included?
  - stance: seek_help
    image: someone being drawn into the gathering, with only a simple offering
    theme: going where you are warmly drawn
    meaning:
      - A connection that comes without struggle is easy to undervalue if you are used to earning everything.
      - Waiting until you have more to bring can keep you from people who only asked for you.
    advice: Answer one invitation without apologising for what you cannot contribute.
    followup: Where could I turn up just as I am?
  - stance: seek_help
    image: someone sighing at the edge of a gathering
    theme: trying another way into the circle
    meaning:
      - Watching others belong can use up the whole occasion and leave you with nothing from it.
      - A group looks sealed from outside, and each minute spent looking makes the approach feel harder.
    advice: Look for someone else who is on the edge of things, and start with them.
    followup: Who could I approach when I feel on the outside?
  - stance: advance
    image: someone bringing people together from the thick of the gathering
    theme: connecting people for a shared purpose
    meaning:
      - You may be well placed to link people up, even though nobody has given you the job.
      - Wanting nothing private from an arrangement leaves you free to ask a great deal for it.
    advice: Introduce two people who would be glad to know each other.
    followup: What could I set going that would benefit everyone involved?
  - stance: hold
    image: someone with the rank to gather people, not all of whom trust them yet
    theme: giving trust time to catch up
    meaning:
      - A place can be given in a day, while belief in its holder arrives person by person.
      - The reserve that you meet may have been learned from whoever stood there before you.
    advice: Make one modest promise that can be checked, and keep it to the letter.
    followup: How can I earn confidence that my position alone cannot give me?
  - stance: seek_help
    image: someone sighing and sobbing openly, with streaming eyes
    gentle_image: someone showing their feelings in company
    theme: letting someone see that it hurts
    meaning:
      - Sorrow at being apart is a measure of how much you are still able to care.
      - A brave face can work so well that nobody thinks to offer comfort.
    advice: When someone kind next asks how you are, give the longer answer.
    followup: Who could I be honest with about feeling left out?
