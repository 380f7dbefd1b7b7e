# Templates for forms that ask for knowledge. choices.yaml explains the fields.

prediction: # span: I will get the contract
  matter: whether {span}
  rewrites:
    - - What may be shaping whether {span}?
      - What do I need to understand as I wonder whether {span}?
    - - What is in my own hands when it comes to whether {span}?
      - Where is my energy best spent while I wonder whether {span}?
    - - How can I live well without knowing whether {span}?
      - What would steady me while I can’t know whether {span}?
  openings:
    - You are wondering whether {span}. A reading can’t settle that, but it can offer a way to meet the uncertainty.
    - You want to know whether {span}. That is still open, so take this as a picture of the present and your place in it.
  closings:
    - "While you wait to learn whether {span}, ask yourself: {reflection}"
    - "When you next wonder whether {span}, try this question: {reflection}"
  followups:
    - What deserves my care today, before I know whether {span}?
    - Why does it matter so much to me whether {span}?

duration: # span: find regular customers
  matter: how long it may take to {span}
  rewrites:
    - - What needs to be in place for me to {span}?
      - What may need to change for me to {span}?
    - - What is in my own hands while I wait to {span}?
      - Where is my effort best spent while I hope to {span}?
    - - How can I pace myself, however long it takes to {span}?
      - How can I live well, however long it takes to {span}?
  openings:
    - You are wondering how long it may take to {span}. A reading gives no dates, but it can describe the stage you are at.
    - You want to know when you might {span}. The cast is no calendar, so read it for conditions more than for timing.
  closings:
    - "However long it takes to {span}, ask yourself: {reflection}"
    - "While you wait to {span}, stay with this: {reflection}"
  followups:
    - What signs of progress could I look for while I wait to {span}?
    - What am I putting off while I wait to {span}?

outlook: # span: how the trip will go
  matter: "{span}"
  rewrites:
    - - What may be shaping {span}?
      - What do I need to understand as I wonder {span}?
    - - What is in my own hands when it comes to {span}?
      - Where is my energy best spent while I wonder {span}?
    - - How can I stay steady without knowing {span}?
      - What am I hoping for when I ask {span}?
  openings:
    - You are wondering {span}. A reading can’t see ahead, but it can describe what is at work now.
    - You want to know {span}. That is still open, so take this as a picture of the present and your place in it.
  closings:
    - "While you wait to learn {span}, ask yourself: {reflection}"
    - "When you next wonder {span}, try this question: {reflection}"
  followups:
    - What deserves my care today, before I know {span}?
    - How could I prepare myself without knowing {span}?

third_person: # span: whether my ex still thinks about me
  matter: "{span}"
  rewrites:
    - - What do I need to understand about this connection as I wonder {span}?
      - What have I seen for myself that hints at {span}?
    - - What lies behind my wish to know {span}?
      - What would it change for me to know {span}?
    - - What is the wisest attitude to take while I can’t be sure {span}?
      - How can I be true to myself while I can’t be sure {span}?
  openings:
    - You are wondering {span}. A reading can’t see into someone else’s mind, so take this as a picture of your side of things.
    - You want to know {span}. The cast can’t speak for another person, but it can say something about where you stand.
  closings:
    - "When you next wonder {span}, ask yourself: {reflection}"
    - "Set aside for a moment {span}, and stay with this: {reflection}"
  followups:
    - What do I need for myself, even if I never learn {span}?
    - What conversation could take the place of guessing {span}?

state: # span: I am ready to live alone
  matter: whether {span}
  rewrites:
    - - What would help me see clearly whether {span}?
      - What might I be overlooking when I ask whether {span}?
    - - What is leading me to ask whether {span}?
      - What do I already sense about whether {span}?
    - - What would I do differently if I knew whether {span}?
      - What is a wise next step while I am unsure whether {span}?
  openings:
    - You are wondering whether {span}. A reading gives no yes or no, but it offers a picture to hold beside what you know.
    - Your question is whether {span}. You are the better judge of that, and the cast suggests where to look.
  closings:
    - "As you consider whether {span}, ask yourself: {reflection}"
    - "Before you judge whether {span}, stay with this: {reflection}"
  followups:
    - What could I watch for that would show me whether {span}?
    - Which answer am I hoping for when I ask whether {span}?

why: # span: I always feel guilty when I rest
  matter: why {span}
  rewrites:
    - - What is going on beneath the surface when {span}?
      - What might I be trying to protect when {span}?
    - - What do I most need when {span}?
      - What would kindness to myself look like when {span}?
    - - How could I respond differently when {span}?
      - What choice do I still have when {span}?
  openings:
    - You are wondering why {span}. A reading can’t name the cause, but it can offer a pattern to compare with your own.
    - You want to understand why {span}. Take what follows as one possible account, and keep the parts that you recognise.
  closings:
    - "When you next notice that {span}, ask yourself: {reflection}"
    - "As you think about why {span}, stay with this: {reflection}"
  followups:
    - What small change could I try when {span}?
    - What would a good friend say to me when {span}?

goal: # span: be more patient with myself
  matter: how to {span}
  rewrites:
    - - What do I need to understand as I look for a way to {span}?
      - What am I overlooking as I think about how to {span}?
    - - What makes it hard for me to {span}?
      - What may be standing in my way when I want to {span}?
    - - What can I draw on as I work out how to {span}?
      - What attitude would serve me best as I work out how to {span}?
  openings:
    - You are looking for a way to {span}. The reading has no recipe, but it suggests an approach that suits the moment.
    - You want to know how to {span}. The cast answers with a picture of the conditions you are working in.
  closings:
    - "As you look for a way to {span}, ask yourself: {reflection}"
    - "Before you next try to {span}, stay with this: {reflection}"
  followups:
    - What would a good beginning look like as I try to {span}?
    - What would it mean to me to {span}?

inquiry: # span: where the boundaries should be with my in-laws
  matter: "{span}"
  rewrites:
    - - How can I get clearer about {span}?
      - What might I be overlooking when I ask {span}?
    - - What makes me want to know {span}?
      - What do I already sense about {span}?
    - - What would I do differently if I knew {span}?
      - What small step could help me find out {span}?
  openings:
    - You are asking {span}. The reading answers with a picture, for you to hold beside what you already know.
    - You want to understand {span}. Take the cast as one way of seeing it, and keep what rings true.
  closings:
    - "As you consider {span}, ask yourself: {reflection}"
    - "When you next wonder {span}, stay with this: {reflection}"
  followups:
    - What could I pay attention to this week to learn {span}?
    - Who could help me see {span}?
