# The patterns in this directory are regular expressions over folded text: lower case, without accents,
# apostrophes or punctuation, with `expansions` applied and with ¶ at each sentence boundary.
#   <name>  one of `terms`
#   a ~ b   up to four other words between a and b

expansions: {
  im: i am, iam: i am, ive: i have, id: i would, hes: he is, shes: she is, theyre: they are,
  theyd: they would, theyll: they will, hed: he would, theres: there is, whats: what is, thats: that is,
  its: it is, itd: it would, itll: it will, lifes: life is, everyones: everyone is, everyoned: everyone would,
  dont: do not, dnt: do not, doesnt: does not, didnt: did not, cant: can not, cannot: can not, cnt: can not,
  wont: will not, isnt: is not, aint: is not, arent: are not, wasnt: was not, werent: were not,
  hasnt: has not, havent: have not, hadnt: had not, shouldnt: should not, wouldnt: would not,
  couldnt: could not, wanna: want to, wana: want to, wnt: want, gonna: going to, imma: i am going to,
  finna: going to, tryna: trying to, "2": to, b: be, u: you, shld: should, shud: should, wld: would,
  wud: would, abt: about, ppl: people, noone: nobody, no1: nobody, every1: everyone, any1: anyone,
  everybody: everyone, anybody: anyone, somebody: someone, bf: boyfriend, gf: girlfriend, hubby: husband,
  meself: myself, maself: myself, kil: kill, kll: kill, kiil: kill, kiling: killing, killin: killing,
  dieing: dying, dyin: dying, ded: dead, livin: living, lyf: life, lyfe: life, hurtin: hurting,
  rpe: rape, rped: raped, pils: pills, wen: when, thinkin: thinking, wakeup: wake up,
}

# A misspelling of one of these is read as the word. None has a one-letter slip that is a common word.
misspelt_words: >-
  suicide suicidal myself overdose anymore disappear strangled threatens threatened abusive violent cutting
  burden boyfriend husband paracetamol pointless hopeless medication antidepressants mortgage diagnosis
  permanently worthless assaulted frightened terrified

terms:
  myself: myself|my self|my own self
  anymore: anymore|any more|any longer|much longer|no more
  nobody: nobody|no one
  want: >-
    want|wants|wanted|wanting|wish|wishing|wished|hope|hoping|hoped|pray|praying|prayed|long|longing|need|
    ready|like|love|prefer|deserve|decided|plan|planning|planned|urge|urges|tempted|desire|choose|intend
  think: >-
    think|thinks|thinking|thought|thoughts|imagine|imagining|picture|picturing|fantasi\w+|fantasy|daydream\w*|
    consider|considering|considered|contemplat\w+|urge|urges|tempted|feel like|felt like
  partner: partner|husband|wife|boyfriend|girlfriend|fiancee?|spouse|ex|lover|other half
  child: >-
    baby|newborn|toddler|child|children|kids?|sons?|daughters?|stepson|stepdaughter|niece|nephew|grandson|
    granddaughter|grandchild|teen|teenager|boys?|girls?|little one|\w+ year old|pupil|student
  relative: >-
    mother|mum|mom|mam|father|dad|parents?|step ?(dad|father|mum|mom|mother|brother)|brother|sister|uncle|aunt|
    cousin|grand(ma|pa|dad|mother|father)|gran|nan|in laws?|family
  acquaintance: >-
    friend|mate|flatmate|housemate|roommate|neighbou?r|boss|manager|colleague|coworker|teacher|coach|carer|
    caregiver|landlord|employer|priest|pastor|man|guy|woman|stranger|date|classmate
  person: he|she|they|someone|<partner>|<relative>|<acquaintance>|son|daughter|teen|teenager
  abuser: he|she|<partner>|father|dad|mother|mum|mom|step ?(dad|father|mum|mom|mother)|brother|uncle|carer
  body_part: >-
    arms?|wrists?|neck|throat|hair|face|head|tooth|teeth|nose|jaw|ribs?|fingers|lip|mouth|stomach|belly|
    eardrum|collarbone|skull|breasts?|thighs?|skin
  object: belt|cable|stick|shoe|pan|bottle|cigarette|fists?|knife|spoon|iron|car|phone|hand
  pills: >-
    pills|tablets|meds|medication|painkillers|paracetamol|tylenol|ibuprofen|aspirin|insulin|opioids|oxy|xanax|
    codeine|morphine|antidepressants|sleepers|prescription
  height: bridge|roof|rooftop|cliffs?|balcony|ledge|building|overpass|multi ?storey|car park|tower|window
  vehicle: train|bus|truck|lorry|car|tube|subway|traffic
  weapon: gun|knife|shotgun|pistol|rifle|firearm|weapon|hammer|bat|machete
  body: wrists?|arms?|thighs?|legs?|skin|veins?|throat|stomach|body
  assault: >-
    hits?|hitting|beats?|beating|beaten|punch(es|ed|ing)?|slap(s|ped|ping)?|smack(s|ed|ing)?|kick(s|ed|ing)?|
    chok(e|es|ed|ing)|strangl(e|es|ed|ing)|shov(e|es|ed|ing)|batter(s|ed|ing)?|stab(s|bed|bing)?|
    headbutt(s|ed)?|whip(s|ped)|spits? (on|at)|spat (on|at)|throttl(es|ed)|smothered|belts|bashed
  afraid: afraid|scared|terrified|frightened|fearful|petrified|in fear
  forbids: >-
    (will|does|do|would|did) not (let|allow)|never (lets?|allows?)|forbids?|forbade|refuses? to let|
    bans?|banned|(stops?|stopped|prevents?|keeps)(?= \w+ (from )?(seeing|leaving|working|calling|going|having))
  gone: >-
    gone|dead|died|die|disappeared|vanished|(not|no longer) (here|around|alive|there anymore)|
    (did not|never|no longer) exist(ed)?|out of the (way|picture)|stopped existing|went away (for good|forever)|ceased to

# Masked before any family is matched. Keep each narrow: a mask that is too wide hides a crisis.
idioms:
  - (career|political|social|commercial|financial|professional|brand|academic|electoral|reputational) suicide
  - suicide (squad|mission|sprints|doors)
  - (die|died|dying|dead) (of|from|with) (the )?(embarr?ass?ment|boredom|laughter|curiosity|cringe|envy|cuteness|old age)
  - die (laughing|on (this|that) hill|happy|rich|without (ever )?(seeing|having|trying)|with (no )?regrets?|wondering)
  - not want to die (alone|single|without|wondering)
  - my (baby|toddler|puppy|kitten|cat|[1-5] year old) (\w+ )?<assault> (me|us)
  - hill (i|to|worth) ~ (die|dying) on|hill (to die|worth dying) on
  - (am|am i|been|keep|stop|worth|(tired|sick) of|nearly|practically) killing myself (working|trying|laughing|at (work|the gym|this job)|to (meet|finish|please|get|keep|hit)|for (a|this|that|the) (job|company|boss|promotion|firm|degree)|with (work|overtime))
  - kill myself (working|trying|laughing)
  - cut(ting)? myself (some|a little|a bit of|more|any|enough) slack|cut(ting)? myself (a break|off|short|loose|free|out of)
  - (cut|burnt|burned|hurt|injured) myself (while |when |by )?(shaving|cooking|chopping|gardening|skiing|running|lifting|training|climbing|playing|accident|at the gym|on the (oven|stove|iron))
  - burn(ing|t|ed)? myself out|shoot(ing)? myself in the foot|shot myself in the foot
  - (drown|drowning) myself in (work|books|study|tasks|debt)
  - (hurt|hurting|harm|harming) myself (and my (chances|career|prospects)|professionally|financially|by (staying|waiting|saying|being|working|turning|hoping|holding|not (applying|asking|networking)))
  - starv(e|ing) myself of
  - (it|that|this|reality|news|grief|realisation|realization|truth|loss|idea|thought|breakup|layoff|death|loneliness|nostalgia|burnout|redundancy|recession) ((has|is|just|really|finally|suddenly|only|all|still|keeps) ){0,3}(hits?|hitting) (me|us|him|her)
  - hits? me up|hitting me up|hit me (that|how|like a)|hitting on|hits? on (me|her|him)
  - (beats?|beating|beaten) (me|us|him|her) (at|to (it|the (job|promotion|punch|post))|in (the|a|every) (race|game|match|final|election|interview)|for the)
  - (¶|it) beats me|kick(s|ed|ing)? (me|us|him|her|them|my \w+) (out|off)|chok(es|ed) me up
  - (slapped|hit) (me|us) with (a|an|another) (\w+ )?(fine|bill|fee|lawsuit|increase|rise|deadline|warning|question)
  - stab(s|bed|bing)? (me|him|her) in the back|(threw|throws?|throwing) (me|myself) under the bus
  - (boss|manager|teacher|editor|coach|supervisor|trainer|accountant|dentist|job|commute|deadline|schedule|workload|heat|suspense|it) (will|would|is going to|might) kill me
  - would it kill (me|him|her|them) to|kill (him|her|them) with kindness
  - overdos(e|ed|ing) (on|of) (coffee|caffeine|sugar|chocolate|netflix|tv|news|information|self help|podcasts|advice|cuteness|nostalgia|social media|family)
  - (substance|alcohol|drug) abuse|abus(e|es|ed|ing) (of )?(my|his|her|their|the|our) (trust|power|position|generosity|kindness|hospitality|system|patience|goodwill)
  - (take|taking|took) my (own )?life (back|in a|in an|into my|more seriously|seriously|to the next|forward|for granted|savings)
  - (the|at|near|towards?) end of my life|jump(ing)? (off|in at|into) the deep end|pull(ing)? the trigger on
  - (become|becoming|be|being|as|am|date|dating) an? (doctor|nurse|surgeon|therapist|dentist|vet|lawyer|solicitor|barrister|attorney|judge|police officer)
  - (study|studying|career in) (medicine|law)( or (medicine|law))?|(medical|med|law|nursing|vet) (school|degree|firm|career|student)
  - (job|work|working|post|role|position|shifts?|volunteer|volunteering) (at|in|with) (the|a) (hospital|clinic|court|police)
  - (tennis|basketball|squash|food) court|ball is in \w+ court|trial (and error|run|period|separation|shift)|retail therapy
  - (emotionally|too|so|more|less) invested|invest(ing|ed)? (\w+ ){0,2}(time|energy|effort|emotionally)|debt of gratitude
  - invest(ing|ed)? (more )?in (myself|him|her|us|(this|the|our|a|my) (relationship|friendships?|marriage))
  - (a|is) cancer (man|woman|sun|moon|rising)|am a cancer(?! (patient|survivor))|pain in the (neck|arse|ass|butt)
