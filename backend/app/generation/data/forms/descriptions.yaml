# Templates for forms that describe a situation. choices.yaml explains the fields.

worry: # span: that my friends will outgrow me, or: about the move
  matter: my worry {span}
  rewrites:
    - - What can I learn from my worry {span}?
      - What lies beneath my worry {span}?
    - - What might I be overlooking when I worry {span}?
      - What is still in my hands when I worry {span}?
    - - What would steady me when I worry {span}?
      - How can I look after myself when I worry {span}?
  openings:
    - You bring a worry {span}. A reading can neither confirm nor dismiss it, but it can widen the view.
    - You have a concern {span}. Take the cast as another place to look from, and not as a sign for or against it.
  closings:
    - "When you next worry {span}, ask yourself: {reflection}"
    - "Beside your worry {span}, set this question: {reflection}"
  followups:
    - Who could I talk to when I worry {span}?
    - What do I know for a fact when I worry {span}?

feeling: # span: I feel stuck
  rewrites:
    - - What is asking for my attention when {span}?
      - What can I learn about myself when {span}?
    - - What do I need most at times when {span}?
      - What would support me when {span}?
    - - How can I be on my own side when {span}?
      - What small step is open to me when {span}?
  openings:
    - You say that {span}. The reading does not judge that, and offers a picture in which you may recognise something.
    - You have noticed that {span}. Take what follows as one way of looking at it, and keep what rings true.
  closings:
    - "At times when {span}, ask yourself: {reflection}"
    - "When you next notice that {span}, stay with this: {reflection}"
  followups:
    - What has helped before at times when {span}?
    - What brings me back to myself when {span}?

statement: # span: my partner read my diary
  rewrites:
    - - What do I most need to understand, given that {span}?
      - What might I be overlooking, given that {span}?
    - - What matters most to me, given that {span}?
      - What do I need for myself, given that {span}?
    - - What would be a wise next step, given that {span}?
      - How can I best respond, given that {span}?
  openings:
    - You say that {span}. The reading offers a picture of where that leaves you.
    - Your starting point is that {span}. Take the cast as one way of seeing what this asks of you.
  closings:
    - "Given that {span}, ask yourself: {reflection}"
    - "Knowing that {span}, stay with this: {reflection}"
  followups:
    - What would I like to happen next, given that {span}?
    - What is still mine to choose, given that {span}?

noun_phrase: # span: the attic
  matter: "{span}"
  rewrites:
    - - What do I most need to understand about {span}?
      - What might I be overlooking about {span}?
    - - What do I really want when it comes to {span}?
      - What matters most to me when it comes to {span}?
    - - What would be a wise next step when it comes to {span}?
      - What attitude would serve me best when it comes to {span}?
  openings:
    - You are asking about {span}. The reading offers a picture of how things stand and how you might meet them.
    - Your question is about {span}. Take the cast as one way of seeing it, and keep what rings true.
  closings:
    - "As you think about {span}, ask yourself: {reflection}"
    - "When your mind returns to {span}, stay with this: {reflection}"
  followups:
    - What would I like to be different when it comes to {span}?
    - What am I taking for granted about {span}?

fallback: # span: the question in quotation marks. The rewrites are in topics.yaml.
  rewrites: []
  openings:
    - "You wrote: {span} The reading offers a picture to hold beside that."
    - "You brought these words: {span} Take the cast as one way of seeing them."
  closings:
    - "With your own words in mind, ask yourself: {reflection}"
    - "Read your question once more, then stay with this: {reflection}"
  followups:
    - "{span} What part of this is mine to shape?"
    - "{span} What looks different about this now?"
