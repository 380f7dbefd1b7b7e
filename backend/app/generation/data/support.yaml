# Fixed support messages. They never repeat the user's words.
# The rules can choose the wrong audience, so every message also covers thoughts of self-harm.
crisis:
  self: >-
    It sounds as if you may be going through something very painful. This deserves a person, not a
    coin toss. If you might be in danger, call your local emergency number now. You can also find a
    free, confidential crisis line at findahelpline.com, or tell someone you trust what you wrote here.
    The same help is there if you are worried about someone else.
  abuse: >-
    It sounds as if someone may be hurting, frightening or controlling you. That is not your fault, and
    it deserves a person, not a coin toss. If you are in danger, call your local emergency number now.
    An abuse helpline can listen in confidence, even if you are unsure what to call this, and so can a
    crisis line if you are thinking of hurting yourself. You can find both at findahelpline.com, from a
    device that only you use.
  other_person: >-
    It sounds as if someone’s safety may be at stake, and a reading can’t judge that. If anyone might be
    in danger, call your local emergency number now. A crisis line is there for you, whether you are
    worried about someone else, grieving for them or thinking of hurting yourself. You can find one at
    findahelpline.com. You don’t have to carry this alone.
  harm_to_others: >-
    It sounds as if you may be near your limit, and you or someone else could get hurt. This needs a
    person, not a coin toss. Step away if you can, leaving any child somewhere safe first. If anyone
    might be in danger, call your local emergency number now. A crisis line can talk it through
    with you, and you can find one at findahelpline.com.

matter_openings:
  - You are asking about {matter}.
  - Your question is about {matter}.

quoted_openings:
  - "You wrote: {span}"

# For a question with weaker signs of distress. `notice` is the last line of its interpretation.
distress:
  uses_gentle_images: true
  notice: >-
    If this is weighing on you, please talk it over with someone you trust, or with a trained listener
    at findahelpline.com.
  rewrites:
    - - What do I most need when I think about {matter}?
      - What feelings need care when I think about {matter}?
    - - Who could I talk to openly about {matter}?
      - Who would listen kindly if I spoke about {matter}?
    - - What support would help me feel steadier as I think about {matter}?
      - What would help me feel safe and supported as I think about {matter}?
  disclaimers:
    - That may be a lot to carry. Nothing in this cast is a verdict on you or a sign to act, so take its images only as pictures to think with.
    - A reading can’t know how this is for you, and it is not telling you to do anything or to put up with anything. Keep only the images that help.
  closings:
    - "There is nothing here that you have to solve today. Ask yourself gently: what would help you feel a little more cared for?"
    - "Leaving the old pictures aside, stay with this: who would want to know how things have been for you?"
  followups:
    - What would I like someone I trust to understand about {matter}?
    - What would make it easier to talk to someone about {matter}?
  support_followups:
    - What would help me feel cared for today?
    - Whose company helps me feel safe and at ease?
    - What kind of help would I find easiest to accept?
    - What would I say to a friend who felt as I do?

advisories:
  medical:
    uses_gentle_images: true
    notice: >-
      A reading can’t tell you what is medically safe or likely. Please talk to a doctor or another
      health professional, especially before changing any treatment. If symptoms are sudden or severe,
      call your local emergency number.
    rewrites:
      - - What do I want a doctor to understand when we discuss {matter}?
        - What would I like to ask a doctor about {matter}?
      - - What hopes and worries come up when I think about {matter}?
        - What feelings need room when I think about {matter}?
      - - What support do I need while I get medical advice about {matter}?
        - Who could be beside me while I get medical advice about {matter}?
    disclaimers:
      - A reading knows nothing about health or treatment, so none of its images is a good or bad sign. They are here only to help you reflect on how this feels.
      - The cast says nothing about anyone’s body or what care is right. Read its images as old pictures to think with, and never as a sign of how things may go.
    closings:
      - "Before your next conversation with a doctor, ask yourself: what have you not yet found the words to ask?"
      - "Leaving the medical facts to those who know them, stay with this: who could help you carry the uncertainty?"
    followups:
      - What do I want to write down before I ask a doctor about {matter}?
      - What would help me speak openly with a doctor about {matter}?
    support_followups:
      - What kind of support would mean most to me at the moment?
      - What helps me feel steady while a health question is open?
  legal:
    notice: >-
      A reading can’t tell you where you stand in law or how a case may go. Please talk to a qualified
      legal adviser or a free advice service soon, as time limits can apply.
    rewrites:
      - - What do I want a legal adviser to understand when we discuss {matter}?
        - What would I like to ask a legal adviser about {matter}?
      - - What matters most to me when I think about {matter}?
        - What hopes and fears come up when I think about {matter}?
      - - What support do I need while I get legal advice about {matter}?
        - What would keep me steady while I get legal advice about {matter}?
    disclaimers:
      - A reading knows nothing about the law, so none of its images is a sign for or against any step. They are here only to help you reflect on how this feels.
      - The cast can’t weigh evidence, rights or chances. Read its images as old pictures to think with, and never as guidance on a legal matter.
    closings:
      - "Before you speak to a legal adviser, ask yourself: what do you most need to have explained?"
      - "Leaving the law to those who know it, stay with this: which parts of your life do you want to keep steady meanwhile?"
    followups:
      - What do I want to write down before I ask a legal adviser about {matter}?
      - What would help me speak openly with a legal adviser about {matter}?
    support_followups:
      - Who can I lean on while this matter is unresolved?
      - How can I keep this matter from filling all my days?
  financial:
    notice: >-
      A reading can’t tell you what is safe to do with money. Please talk to a qualified, independent
      adviser before you act. If debt or gambling is part of this, free and confidential advice services
      can help.
    rewrites:
      - - What do I want a money adviser to understand when we discuss {matter}?
        - What would I like to ask a money adviser about {matter}?
      - - What hopes and pressures come up when I think about {matter}?
        - What does security mean to me when I think about {matter}?
      - - What support do I need while I get independent advice about {matter}?
        - What would keep my head clear while I get independent advice about {matter}?
    disclaimers:
      - A reading knows nothing about prices, odds or what you can afford, so none of its images is a signal to act. They are here only to help you reflect on how this feels.
      - The cast can’t assess a financial risk or foresee a return. Read its images as old pictures to think with, and never as a tip.
    closings:
      - "Before you go through the figures with an adviser, ask yourself: what does this money stand for in your life?"
      - "Leaving the figures to a qualified person, stay with this: what would having enough feel like?"
    followups:
      - What do I want to write down before I ask a money adviser about {matter}?
      - What would help me speak openly with a money adviser about {matter}?
    support_followups:
      - Who could I talk to honestly about money?
      - Which feelings about money am I bringing to this?
