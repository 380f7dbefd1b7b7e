number: 22
name: Grace
stance: hold
picture: A fire at the foot of a mountain turns the nearest rocks and trees to gold, while the bulk above stays in darkness.
gentle_theme: the face you show to others, and the feelings behind it
situation:
  - It describes a time when the look of things is much in play, revealing some of what they are and covering the rest.
  - The theme is form, meaning the wording, manners and surfaces through which anything has to pass in order to be seen.
topics:
  relationship:
    - Between people, this can point to the small ceremonies that make affection visible. A laid table or a considered message may say what has been assumed for too long.
    - In a relationship, it can mean that you are seeing each other by flattering light. That is one of the pleasures of closeness, and a dull wet morning tells you different things.
  work:
    - At work, something sound may be getting overlooked because it is hard to take in. Care over its presentation is a courtesy to people who have little time.
    - In working life, polishing can become a pleasant refuge from the question of whether the thing works. A rough version often draws more honest comment than a handsome one.
  decision:
    - In a decision, one option may simply be better dressed than the others. Describing each in the same flat words can show how much of its lead survives.
    - When you are choosing, it asks how much is really at stake. Liking the look of something is reason enough in a small matter, and only an introduction in a large one.
  feeling:
    - Inwardly, this can be the gap between how you seem and how you are. Looking composed is a real skill, with the drawback that nobody thinks to ask.
    - A feeling can become easier to hold once it has a form, such as a page, a tune or a tidied room. Beauty may solve nothing and still make the day more habitable.
  other:
    - In daily life, this can be permission to care about something merely because it is lovely. A little trouble taken over what you see every morning is repaid often.
    - With practical plans, it points to the difference between the brochure and the place. The attractive details may all be true, and they were also selected.
counsel:
  - The hexagram trusts charm with small undertakings only, much as firelight is good for a supper and poor for a survey.
  - The old advice is to brighten everyday business freely, and to pass no serious judgement on the strength of an impression.
unchanging: What you have for now may be an impression, which can be enjoyed as one without being made into a conclusion.
relating:
  - Underneath, this may be about how you wish to be seen, and how near that is to how you feel.
  - In the background there may be a picture of how such things are supposed to look, borrowed from somewhere else.
reflection:
  - What would remain of this in plain daylight?
  - What is true in you that deserves a better showing?
followups:
  insight: How are appearances shaping my view of this?
  action: How can I give a fitting form to what I mean?
lines:
  - stance: advance
    image: someone with adorned feet, giving up the carriage to walk
    theme: getting there on your own feet
    meaning:
      - A lift goes where its driver is heading, whereas on foot you choose every turning.
      - The slower way may look less distinguished, and it leaves you knowing the road.
    advice: Do one stage yourself that you could have had smoothed over for you.
    followup: Which shortcut would I be prouder to do without?
  - stance: caution
    image: someone carefully adorning a beard
    theme: attending to what lies under the finish
    meaning:
      - Fussing over a detail can be a way of handling a worry that belongs to something deeper.
      - Signs of a thing are easier to arrange than the thing, and can soak up all the effort.
    advice: For each minute spent on how this looks, give one to how it works.
    followup: What am I polishing in place of what needs my attention?
  - stance: hold
    image: someone adorned and glistening, as if with dew
    theme: staying constant while everything shines
    meaning:
      - When everything feels effortless, it is easy to forget which efforts made it so.
      - A glow comes and goes by nature, and your regular habits give it somewhere to return to.
    advice: Keep one dull appointment that your good mood is tempting you to skip.
    followup: What do I want to have kept up when the shine wears off?
  - stance: seek_help
    image: a white horse at a flying pace, bringing suitors who are mistaken for raiders
    theme: giving plain sincerity a hearing
    meaning:
      - You may be torn between being admired and being known, and only one of them needs a costume.
      - Someone who skips the usual performance can seem rude when they are only being serious.
    advice: Reread a blunt message for what it says, leaving aside how it sounds.
    followup: How can I recognise sincerity when it comes to me unpolished?
  - stance: advance
    image: someone bringing a thin bundle of silk to a garden in the hills
    theme: offering the little that you have
    meaning:
      - You may be pricing your gift by the standards of a place that you have already left.
      - Waiting until you have something impressive to bring can look, from outside, like staying away.
    advice: Give the modest version now, and resist explaining what you wish it had been.
    followup: What have I held back because it seemed too small?
  - stance: withdraw
    image: someone adorned in nothing but plain white
    theme: letting the ornament fall away
    meaning:
      - Losing interest in making an impression can be a sign that you have come to trust the material.
      - Simplicity of this kind usually comes last, after you have tried enough to know what can go.
    advice: Remove one flourish from what you plan to say, and then another.
    followup: What is the plainest true thing that I could say?
