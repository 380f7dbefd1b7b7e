# Templates for forms that ask for a decision. {span} is the text copied from the question.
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
    - - What can I expect if I opt for {first}?
      - How might things unfold if I opt for {first}?
    - - What can I expect if I opt for {second}?
      - How might things unfold if I opt for {second}?
    - - What matters most to me, whether I opt for {span}?
      - What do I want to keep hold of, whether I opt for {span}?
  openings:
    - You are choosing between {first} and {second}. One cast can’t pick for you, so read it as a picture of where you stand.
    - Your question sets {first} beside {second}. The reading takes neither side, and describes the ground that both start from.
  closings:
    - "As you choose between {first} and {second}, ask yourself: {reflection}"
    - "Whether you opt for {span}, stay with this: {reflection}"
  followups:
    - What can I expect if I opt for {first}?
    - What can I expect if I opt for {second}?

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
