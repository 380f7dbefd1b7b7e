number: 21
name: Biting Through
stance: advance
picture: Lightning shows the whole valley for an instant, and thunder follows with a crack that breaks the long, heavy afternoon in two.
gentle_theme: the wish for plain words and straight answers
situation:
  - It describes a mouth with something caught between the teeth, a time when one particular thing keeps everything else from closing.
  - This is a situation with a hard fact somewhere in it, around which a good deal of softer talk has gathered.
topics:
  relationship:
    - Between people, a general coolness can often be traced to one specific incident. Raising it may feel like an act against the bond, although its purpose is to let you meet again.
    - In a relationship, it can concern a limit that has been stated often and never upheld. Knowing what you yourself would do next time matters more than finding stronger words.
  work:
    - At work, this can be the item that gets carried over from one list to the next. It usually contains a conversation or a ruling that somebody would prefer to avoid.
    - In working life, a problem with one source is often met with a vague reminder to everyone. Taking it to the place where it arises is less comfortable and a good deal fairer.
  decision:
    - In a decision, you may be chewing all round the edge of one unwelcome fact. Once that is admitted, the remaining choice can turn out to be quite simple.
    - When you are choosing, it suggests holding a proper hearing, with evidence kept apart from hearsay. A hearing also has an end, after which the case is not reopened every night.
  feeling:
    - Inwardly, this can be anger that has been clenched for want of anywhere to go. Put into one exact sentence, it often turns out to be a reasonable request.
    - A vague sense of guilt can go on indefinitely because no charge is ever read out. Made specific, it can be answered, put right or dismissed.
  other:
    - In daily life, this can be a nuisance that needs ten unpleasant minutes and has been given weeks of dread. The call or the complaint is often shorter than its rehearsals.
    - In practice, it often means that a single blockage accounts for several delays. Effort spent anywhere else may only lengthen the queue behind it.
counsel:
  - The hexagram favours having the matter out in the manner of a court, where both sides are heard and something is then decided.
  - The old advice is to make rules and consequences known beforehand, as lightning comes before thunder, so that firmness surprises nobody.
unchanging: The obstacle may be just what you think it is, and further study could be a way of not biting.
relating:
  - Underneath, this may be about a need to get at the truth of something, however tough it is to chew.
  - In the background there may be a sense that a line was crossed and that nothing has been said about it.
reflection:
  - What exactly is in the way, in one sentence?
  - What response would be firm enough, and no firmer?
followups:
  insight: What is the hard fact that I keep talking around?
  action: How can I tackle the real obstacle fairly?
lines:
  - stance: withdraw
    image: wooden fetters that cover someone’s toes
    gentle_image: someone made to pause at the first step
    theme: stopping at the first small check
    meaning:
      - Being pulled up over something minor can feel unfair, yet getting away with it might cost more.
      - The restraint is on your next step only, and says little about who you are.
    advice: Put the small thing right today, without arguing about how small it was.
    followup: What is a recent setback saving me from?
  - stance: advance
    image: someone biting into soft meat, right up to the nose
    theme: making an easy case with measured force
    meaning:
      - You may have gathered strength for a resistance that is not there, and be carried in too deep.
      - Indignation is good at knowing what needs saying, and bad at noticing that it has been said.
    advice: Give your single clearest example, and keep the other five in your pocket.
    followup: How can I make my point and then stop?
  - stance: hold
    image: someone biting into cured meat and striking poison
    gentle_image: someone meeting an unexpected taste in a meal
    theme: tasting old bitterness without swallowing it
    meaning:
      - When a simple question gets a bitter answer, you may have touched something stored long before you came.
      - Some matters have been kept too long to be settled cleanly, however fairly you go about it.
    advice: Deal with the part that is current, and say that the older part needs its own occasion.
    followup: How can I face an old grievance without absorbing it?
  - stance: advance
    image: someone biting dried meat on the bone and finding a bronze arrowhead
    gentle_image: someone finding a piece of bronze in their meal
    theme: staying with the toughest part
    meaning:
      - Meeting real resistance can mean that you have finally reached the thing itself.
      - The arrowhead is what brought the animal down, and hard digging can likewise turn up an original cause.
    advice: Give the hardest question a fixed half hour, and write down whatever you strike.
    followup: What might I find inside the part that resists me most?
  - stance: caution
    image: someone biting into dried meat and finding yellow gold
    theme: ruling with care for whoever bears it
    meaning:
      - Being plainly in the right is a kind of power, and it can be overused like any other.
      - The risk lies on both sides, in softening the truth and in delivering it without mercy.
    advice: Word your conclusion as you would want it worded if it went against you.
    followup: How can I be just and still be kind?
  - stance: caution
    image: a wooden yoke on someone’s shoulders, covering their ears
    gentle_image: someone carrying a wooden yoke
    theme: hearing the warning you have tuned out
    meaning:
      - A message that has become boring through repetition may be no less true than at first.
      - Having a ready answer to every criticism can keep you from ever receiving one.
    advice: Recall a tiresome warning from someone who wishes you well, and suppose that it is half right.
    followup: What have I been told repeatedly and not taken in?
