number: 20
name: Contemplation
stance: hold
picture: Wind passes over a wide plain, touching everything and taking nothing, and from a high tower its path shows in the bending grass.
gentle_theme: the wish to stand back and take everything in
situation:
  - It describes the interval between preparing and acting, when nothing is being done and a great deal can be seen.
  - This is a matter that looks different from each distance, and your present view of it is one among several.
topics:
  relationship:
    - Between people, this can mean looking at someone without working out what it means for you. To be seen in that way is rare, and many people prefer it to being helped.
    - In a relationship, it shifts attention from the latest exchange to the pattern over months. One evening can be read in many ways, while a whole year is usually plainer.
  work:
    - At work, this can be a time to survey before producing any more. An hour spent watching how something is really used may look idle and save weeks.
    - In working life, whoever has a view is also on view. How you handle an ordinary setback may be teaching people more than anything you tell them.
  decision:
    - In a decision, you may have been sorting every fact into for and against as it arrives. Describing the situation with no verdict in mind can let in the facts that fit neither column.
    - When you are choosing, it offers the view from ten years off. Some considerations disappear at that height, and the ones still visible deserve most of your thought.
  feeling:
    - Inwardly, this can mean watching a mood cross you as wind crosses a field. The part of you that notices the weather is not itself being blown about.
    - Reflection and brooding can be hard to tell apart from inside. One sign is that reflection turns up something new now and then, while brooding knows its lines by heart.
  other:
    - In daily life, this can be an invitation to see familiar surroundings as a visitor would. A small ritual, even washing your hands slowly, can mark the change of pace.
    - In practice, the real influence on this matter may be as invisible as wind. It can be found by noticing which way several unrelated things are leaning.
counsel:
  - The hexagram lingers at the moment after the hands are washed, and treats full attention as already part of the offering.
  - The book’s model here is the early kings, who went and saw how people lived before deciding what to teach them.
unchanging: There may be nothing to do about this yet, and seeing it clearly could alter it more than you expect.
relating:
  - Underneath, this may be about wanting to see how the pieces of your life fit into one picture.
  - In the background there may be a sense of standing slightly outside things, as the one who watches or is watched.
reflection:
  - What do you notice when you stop looking for anything in particular?
  - What shape does all this make from a long way up?
followups:
  insight: What am I too close to this to see?
  action: How can I get a wider view before I respond?
lines:
  - stance: caution
    image: someone looking on as a child does
    theme: looking past the first simple story
    meaning:
      - An account with one hero and one villain is usually missing the part that you need.
      - Seeing only how something affects you leaves its causes looking like magic or malice.
    advice: Ask why it is so, and then ask the same of the answer.
    followup: What would a more grown-up view of this show me?
  - stance: caution
    image: someone peeping through a gap in the door
    theme: widening the gap you look through
    meaning:
      - A glimpse can be perfectly accurate and still mislead, because imagination supplies the rest of the room.
      - Watching without being seen feels safe, at the price of never being able to ask a question.
    advice: Make two lists, of what you have actually observed and of what you have filled in.
    followup: What lies outside the small part that I can see?
  - stance: hold
    image: someone looking at their own life, to advance or to draw back
    gentle_image: someone pausing to consider where they stand
    theme: consulting your own record before you move
    meaning:
      - What you believe you enjoy and what leaves you glad afterwards may be different lists.
      - Hesitating here can be useful, since the missing information is about you and nobody else holds it.
    advice: Go through last month’s calendar, marking what you would gladly do again.
    followup: What does my own experience say about going further?
  - stance: advance
    image: a guest of the king, looking on the splendour of the state
    theme: going to see it done well
    meaning:
      - Seeing a thing done superbly can change your idea of what it is reasonable to want.
      - A newcomer notices what residents no longer can, and that freshness is a gift to the host.
    advice: Arrange a visit to a place or a household where this already goes well.
    followup: Where could I see a good example of what I am hoping for?
  - stance: hold
    image: someone in a high place, looking at their own life
    gentle_image: a ruler taking a thoughtful look around
    theme: judging yourself by your effects
    meaning:
      - You know yourself by what you meant, while everyone else has only what you did.
      - The one thing missing from your view of any room is what changes when you enter it.
    advice: Ask someone candid what you are like to deal with, and only take notes.
    followup: What effect am I having on the people around me?
  - stance: withdraw
    image: someone standing apart, looking at the lives of others
    gentle_image: someone taking an interest in the lives of others
    theme: taking yourself out of the centre
    meaning:
      - Much that felt aimed at you may have been other people contending with their own lives.
      - Set among all who have faced the same thing, your trouble can become less lonely.
    advice: Retell the story once from the position of someone else who is in it.
    followup: How does this look when I am not the main character?
