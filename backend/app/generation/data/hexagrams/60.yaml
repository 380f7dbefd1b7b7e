number: 60
name: Limitation
stance: hold
picture: Water stands at the very brim of a lake, which keeps as much as its banks allow and lets the rest run over.
gentle_theme: how much you can take in at one time
situation:
  - It describes a time when there is only so much of something, and the question is where the lines are drawn.
  - The theme is measure, named in Chinese after the joints of bamboo, which divide the stem and also let it stand tall.
topics:
  relationship:
    - Between people, a limit that has never been spoken tends to be discovered by being crossed. Saying it early, on a good day, can sound more like information than reproach.
    - In a relationship, it can be a matter of finding the right amount. Some bonds are at their best weekly and some daily, and the measure is no ranking of affection.
  work:
    - At work, a task without edges tends to take whatever you have. Agreeing what is left out, and what counts as finished, can improve the part that remains.
    - In working life, a constraint that you resent may be doing some of the designing for you. Having little time or money rules out a great many mediocre ideas.
  decision:
    - In a decision, it can be easier to begin with what you cannot spare. Two or three firm limits often reduce a bewildering field to a short list.
    - When you are choosing, the question may be how much, although it has been posed as all or nothing. A smaller portion of the bold option could be available.
  feeling:
    - Inwardly, a feeling that floods the whole day may do better with banks. Giving it a regular half hour of full attention can be kinder than either banning or indulging it.
    - As a state of mind, this can be life under a private rule book that nobody else has seen. Some of its rules might sound unreasonable if you read them aloud.
  other:
    - In daily life, this can be the plain arithmetic of a week that is already full. Anything new may need to be matched by something taken out.
    - In practice, a long undertaking often goes better with joints in it. Planned stopping places let you rest or reconsider without the sense of having given up.
counsel:
  - The hexagram favours limits and then limits them too, so a fair test is whether you could keep yours in a bad week.
  - The old advice is to put an actual number on it, and then ask whether keeping to that number makes you behave better.
unchanging: The boundaries may be staying where they are for now, which turns the question to how well the space inside is used.
relating:
  - Underneath, this may be about how much is enough, and who gets to say so.
  - In the background there may be a limit that you have reached and have not yet put into words.
reflection:
  - Which of your rules taste sweet, and which taste bitter?
  - What would one clear refusal make room for?
followups:
  insight: Where do my real limits lie in this?
  action: What limit could I set that I would be glad to keep?
lines:
  - stance: hold
    image: someone choosing not to step beyond the inner yard
    theme: staying within your own walls for now
    meaning:
      - A plan shown too early has to be defended before you have finished thinking it.
      - Knowing that you could go out is what makes staying in a choice.
    advice: Do the part that needs nobody else, and name the sign that would bring you out.
    followup: What can I work on at home before I take this further?
  - stance: caution
    image: someone standing inside the courtyard gate and never stepping through it
    theme: stepping out before the moment passes
    meaning:
      - The cost of holding back is easy to overlook, because nothing visibly goes wrong.
      - Hesitation can borrow the language of prudence long after the prudent thing has become going.
    advice: Find one opening that has a closing date, and take the first step through it today.
    followup: Where am I holding back when the way is already open?
  - stance: caution
    image: someone who has kept no limits, and is now sighing over it
    theme: drawing the line ahead of time
    meaning:
      - A limit that you decline to set tends to be set for you later, by tiredness or consequences.
      - The middle of a temptation is the hardest place from which to judge how much is enough.
    advice: Trace the last regret back to where it was still fine, and make that your stopping point.
    followup: Where could I draw a line that would spare me regret?
  - stance: hold
    image: someone living at ease within their limits
    theme: settling into a measure that fits
    meaning:
      - If you equate discipline with struggle, you may overlook the places where yours is already working.
      - A limit that you have stopped arguing with becomes something to rest against.
    advice: Look at one good habit that costs you nothing, and borrow its arrangement for another.
    followup: How can I work with my natural limits instead of against them?
  - stance: advance
    image: someone going forward within limits that taste sweet
    theme: choosing limits for what they make possible
    meaning:
      - A no is easier to say, and to hear, when the yes behind it is in view.
      - Having somewhat less of a good thing can bring its flavour back.
    advice: Reword one of your rules so that it names what you gain by it.
    followup: What do I want to protect by setting a limit?
  - stance: caution
    image: someone holding on to limits that have turned bitter
    gentle_image: someone living with strict limits
    theme: relaxing a rule that has turned harsh
    meaning:
      - Severity can feel like proof of seriousness, long after it has stopped producing anything else.
      - A rule that is too tight causes the lapses that then seem to justify tightening it.
    advice: Loosen your harshest rule by one notch for a week, and see whether what you feared happens.
    followup: Where could I be less strict with myself?
