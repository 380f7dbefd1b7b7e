# Templates for each question form. {span} is the text copied from the question.
#   matter:   the span as a noun phrase, for the medical, legal and financial templates
#   rewrites: three angles, each with variants; one variant of each angle is returned
# A rewrite or follow-up ends with its placeholder, so that rephrasing can recover the span from it.

action: # span: resign and move to the coast
  matter: whether to {span}
  rewrites:
    - - What can I expect if I {span}?
      - How might things unfold if I {span}?
    - - What do I need to understand before I decide whether to {span}?
      - What am I not seeing as I weigh whether to {span}?
    - - What am I hoping for when I ask whether to {span}?
      - What matters most to me as I decide whether to {span}?
  openings:
    - You are weighing whether to {span}. The choice stays with you, and the reading offers a picture of what surrounds it.
    - Your question is whether to {span}. A reading can’t decide that, but it can show the choice from another side.
  closings:
    - "As you weigh whether to {span}, ask yourself: {reflection}"
    - "Before you settle whether to {span}, stay with this: {reflection}"
  followups:
    - What could I find out that would clarify whether to {span}?
    - What would help me feel at peace with my choice about whether to {span}?

joint_action: # span: move in together
  matter: whether we should {span}
  rewrites:
    - - What can I expect if we {span}?
      - How might things unfold if we {span}?
    - - What do we need to talk about before we decide whether to {span}?
      - What might we be overlooking as we weigh whether to {span}?
    - - What matters most to me as we decide whether to {span}?
      - What am I hoping for as we consider whether to {span}?
  openings:
    - You are weighing a shared decision, whether to {span}. The reading speaks to your own part in it.
    - Your question is whether to {span}. That choice is a joint one, so take this as something to bring to the conversation.
  closings:
    - "As you talk over whether to {span}, ask yourself: {reflection}"
    - "Before you settle whether to {span}, stay with this: {reflection}"
  followups:
    - What have I not yet said as we discuss whether to {span}?
    - What would help us hear each other on whether to {span}?

abstention: # span: go to the reunion, from "Should I not go to the reunion?"
  matter: whether or not to {span}
  rewrites:
    - - What can I expect if I choose not to {span}?
      - How might things unfold if I decide not to {span}?
    - - What do I need to understand before I decide whether or not to {span}?
      - What am I not seeing as I weigh whether or not to {span}?
    - - What would I be protecting if I chose not to {span}?
      - What appeals to me about choosing not to {span}?
  openings:
    - You are wondering whether it would be better not to {span}. The choice stays with you, and the reading pictures what surrounds it.
    - You are weighing whether or not to {span}. A reading can’t decide that, but it can show the choice from another side.
  closings:
    - "As you weigh whether or not to {span}, ask yourself: {reflection}"
    - "Whether or not you choose to {span}, stay with this: {reflection}"
  followups:
    - What would I make room for if I chose not to {span}?
    - What would I miss if I chose not to {span}?

alternatives: # span: go freelance or stick with the agency
  matter: whether to {span}
  rewrites:
    - - What can I expect if I {first}?
      - How might things unfold if I {first}?
    - - What can I expect if I {second}?
      - How might things unfold if I {second}?
    - - What matters most as I choose whether to {span}?
      - What am I overlooking as I choose whether to {span}?
  openings:
    - You are weighing whether to {span}. One cast can’t pick between them, so read it as a picture of where you stand.
    - Your question is whether to {span}. The reading takes neither side, and describes the ground that both paths start from.
  closings:
    - "As you choose whether to {span}, ask yourself: {reflection}"
    - "Whether you choose to {span}, stay with this: {reflection}"
  followups:
    - What can I expect if I {first}?
    - What can I expect if I {second}?

options: # span: Leeds or Bristol
  matter: the choice between {first} and {second}
  rewrites:
    - - What can I expect if I choose {first}?
      - How might things unfold if I choose {first}?
    - - What can I expect if I choose {second}?
      - How might things unfold if I choose {second}?
    - - What matters most to me, whether I choose {span}?
      - What do I want to keep hold of, whether I choose {span}?
  openings:
    - You are choosing between {first} and {second}. One cast can’t pick for you, so read it as a picture of where you stand.
    - Your question sets {first} beside {second}. The reading takes neither side, and describes the ground that both start from.
  closings:
    - "As you choose between {first} and {second}, ask yourself: {reflection}"
    - "Whether you choose {span}, stay with this: {reflection}"
  followups:
    - What can I expect if I choose {first}?
    - What can I expect if I choose {second}?

open_choice: # span: what to do about my nerves
  matter: "{span}"
  rewrites:
    - - What do I need to understand before I decide {span}?
      - What am I overlooking as I consider {span}?
    - - What matters most to me as I work out {span}?
      - What can I trust in myself as I work out {span}?
    - - What makes it hard for me to know {span}?
      - What would make it easier to see {span}?
  openings:
    - You are working out {span}. The reading gives no instruction, but it can show what kind of moment you are in.
    - You want to know {span}. That stays your choice, and the reading offers a picture to test your ideas against.
  closings:
    - "As you work out {span}, ask yourself: {reflection}"
    - "Before you settle {span}, stay with this: {reflection}"
  followups:
    - What have I already learned that could show me {span}?
    - Whose view would help me judge {span}?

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
      - What have I seen for myself that bears on {span}?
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
    - "Before you conclude whether {span}, stay with this: {reflection}"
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
    - Who or what brings me back to myself when {span}?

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

inquiry: # span: where the boundaries should be with my in-laws
  matter: "{span}"
  rewrites:
    - - What would help me see more clearly {span}?
      - Where could I look to understand {span}?
    - - What am I assuming when I ask {span}?
      - What do I already sense about {span}?
    - - What would I do differently if I knew {span}?
      - What is a wise next step while I am unsure {span}?
  openings:
    - You are asking {span}. The reading answers with a picture, for you to hold beside what you already know.
    - You want to understand {span}. Take the cast as one way of seeing it, and keep what rings true.
  closings:
    - "As you consider {span}, ask yourself: {reflection}"
    - "When you next wonder {span}, stay with this: {reflection}"
  followups:
    - What could I pay attention to this week to learn {span}?
    - Who could help me see {span}?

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
