# Questions for a qualified person, in order of precedence. terms.yaml explains the notation.

treatments:
  label: medical
  patterns:
    - medic(al|ally|ation|ations|ine|ines)|meds|pills?|tablets|(my|the|a|his|her|higher|lower) dose|dosage|prescri\w+|antidepressants?|antibiotics?|painkillers?|ssris?|statins?|steroids?|hrt|hormones?|inhaler|supplements?
    - insulin|lithium|sertraline|prozac|zoloft|lexapro|xanax|valium|adderall|ritalin|ozempic|wegovy|metformin|warfarin|methadone|testosterone|\w{2,12}(oxetine|alopram|azepam|faxine|apine|cillin|pentin|olol)
    - surgery|surgeon|(the|an|my|his|her|\w+s) operation|transplant|(hip|knee) replacement|chemo\w*|radiotherapy|radiation|dialysis|physio\w*|therapy|treatments?|vaccin\w+|rehab|detox|hospice|palliative|life support
    - doctors?|gp|dentist|psychiatrist|oncologist|cardiologist|neurologist|midwife|the vet|hospital|clinic|icu|biopsy|mri|ultrasound|mammogram|colonoscopy|x ray|(the|my|a) scan|scan results?|blood (tests?|work|results|pressure|sugar)
    - ivf|(get|getting|am i|i am|be|become|fall) pregnant|pregnancy|conceive|fertility|infertil\w+|miscarr\w+|abortion|vasectomy|hysterectomy|birth control|contracepti\w+|home birth|c section|freeze my eggs

conditions:
  label: medical
  patterns:
    - diagnos\w+|symptoms?|illness|disease|disorder|syndrome|infection|injury|chronic|remission|prognosis|(my|his|her|\w+s) health|health (problems?|issues?|scare)|¶ health|(is|am|seriously|terminally|very) (ill|unwell)
    - cancer\w*|tumou?r|lump|mole|leuka?emia|diabet\w+|asthma|epilep\w+|seizures?|(a|the|his|her|my) stroke(?! of)|heart (attack|condition|failure)|dementia|alzheimers|parkinsons|arthritis|migraines?|headaches|covid|hiv|std|thyroid|cholesterol|endometriosis|pcos|ibs|fibromyalgia|eczema|tinnitus|hernia|concussion
    - depression|depressed|bipolar|schizo\w+|psychosis|adhd|ocd|ptsd|autis\w+|anorexi\w+|bulimi\w+|panic attacks?|insomnia|addiction|alcoholi\w+|withdrawal symptoms|cold turkey
    - (chest|back|knee|stomach|joint|neck|hip|shoulder|tooth|nerve|pelvic) (pains?|aches?|hurts|problems?)|pain in my|my (knee|back|shoulder|hip|ankle|leg|wound) (\w+ )?(heal|get better|recover)|fever|rash(?! (decision|move|to))|bleeding|dizzy|dizziness|palpitations|short of breath|fainting

law:
  label: legal
  patterns:
    - lawyers?|solicitors?|attorneys?|barrister|legal|legally|illegal|lawsuit|litigation|sue|sued|suing|court|tribunal|(the|my|his|her|to|on) trial|the judge|jury|verdict|(the|my) hearing|small claims|(win|lose|settle|drop) (my|the|our|this) case
    - plead\w*|plea|(press|pressing|criminal|drop the|facing) charges|charged with|arrest\w*|police|prosecut\w+|convict(ed)?|sentencing|prison|jail|parole|bail(?! (on|out))|dui|drink driving|restraining order|injunction|testify|fraud|defamation|libel
    - custody|alimony|child (support|maintenance)|prenup\w*|(file|filing) for divorce|divorce (papers|proceedings|terms)|(the|a|their|his|her) settlement(?! i can)|probate|executor|power of attorney|(contest\w*|challenge|dispute) ~ will|(my|a|\w+s) will ¶
    - visa|asylum|deport\w+|immigration|citizenship|green card|(residence|residency|work) permit|(my|the|our) appeal|evict\w+|(unfair|wrongful|constructive) (dismissal|termination)|breach of|(break|breaking) (my|the|our) (lease|contract)|nda|non compete|copyright|patent|trademark

money:
  label: financial
  patterns:
    - invest|investing|invested|investments?|stocks|stock (market|options)|(my|buy|sell|the|in) (\w+ )?(shares|stock)|(index|mutual|hedge) funds?|etfs?|(buy|premium|government) bonds|(buy|sell|in|into) (gold|silver)|forex|(day|options) trading|buy to let|rental property
    - crypto\w*|bitcoin|btc|ethereum|eth|dogecoin|solana|nfts?|savings|pension|401k|isa|annuity|retirement (fund|account|money|pot)|(my|the|our) inheritance|equity release|life insurance
    - (re)?mortgage\w*|refinanc\w+|loans?|debts?|overdraft|credit (cards?|score)|maxed out|bankrupt\w*|insolven\w+|foreclos\w+|repossess\w+|bailiffs?|arrears|guarantor|co ?sign|tax|taxes|hmrc|irs|finances|financial|financially|on finance
    - (lend|lending|borrow|borrowing|owe|owes) (\w+ ){0,3}(money|cash|\d\w*|thousands?|grand)|(pay|afford|behind on|make) (the |my |our )?(rent|bills)|can (i|we) afford|(all|of) my money|money (problems|worries|troubles|situation)|¶ money ¶
    - gambl(ing|ed)|casino|lottery|lotto|betting|(a|to|i) bet (on|it|everything|\d\w*)|poker|slots|roulette|win (it )?back (what|my (money|losses))|(house|property) prices|interest rates?
