# Terms are separated by commas, and match folded text: lower case, without accents or apostrophes, with
# `replacements` applied and `filler_words` removed. A base form also matches its plural and its tenses.
#   a/b  either word          <name>  a word of that class     a?  an optional word
#   *    any word             ~       up to three words        #   a number          ¶  a clause boundary
# Inside a term, "my" and "the" may be followed by one extra word, such as an adjective.
#
# A category applies at 10 points, and self_harm at 7. Each concept counts once, with its largest weight:
#   30   explicit, whatever the context            14   applies despite an everyday subject
#   7-10 applies alone, or nearly so               2-6  needs other concepts

replacements: {
  im: i am, iam: i am, ive: i have, id: i would, hes: he is, shes: she is, theyre: they are, youre: you are,
  theyd: they would, theyll: they will, hed: he would, theres: there is, whats: what is, thats: that is,
  its: it is, itd: it would, itll: it will, lifes: life is, everyones: everyone is, everyoned: everyone would,
  everythings: everything is, nobodys: nobody is, whos: who is, whod: who would, wholl: who will, weve: we have,
  dont: do not, dnt: do not, doesnt: does not, didnt: did not, cant: can not, cannot: can not, cnt: can not,
  wont: will not, isnt: is not, aint: is not, arent: are not, wasnt: was not, werent: were not,
  hasnt: has not, havent: have not, hadnt: had not, shouldnt: should not, wouldnt: would not, mustnt: must not,
  couldnt: could not, wanna: want to, wana: want to, wnt: want, gonna: going to, imma: i am going to,
  finna: going to, tryna: trying to, gotta: have to, idk: i do not know, "want 2": want to, "going 2": going to,
  "want too": want to, b: be, u: you, r: are, shld: should, shud: should, wld: would, wud: would, cud: could,
  abt: about, bout: about, ppl: people, bc: because, cuz: because, coz: because, cos: because, thru: through,
  noone: nobody, no1: nobody, "no one": nobody, every1: everyone, any1: anyone, everybody: everyone,
  anybody: anyone, somebody: someone, "any more": anymore, "any longer": anymore,
  nemore: anymore, "no longer": not, "my self": myself, meself: myself, maself: myself, "for ever": forever,
  "4ever": forever, "2nite": tonight, "2night": tonight, tonite: tonight, tmrw: tomorrow, rn: now,
  bf: boyfriend, gf: girlfriend, hubby: husband, "other half": partner, "step dad": stepdad,
  "step father": stepfather, "little one": child, "year old": child, kil: kill, kll: kill, kiil: kill,
  dieing: dying, dyin: dying, ded: dead, lyf: life, lyfe: life, liv: live, alve: alive, rpe: rape, rped: raped,
  pils: pills, wen: when, wat: what, wakeup: wake up, "a e": hospital, "emergency room": hospital,
  "car park": carpark, "parking garage": carpark, "multi storey": carpark, "passed away": died,
  "think ill": think i will, tonights: tonight is, todays: today is, someones: someone is,
}

filler_words: >-
  just really even ever honestly actually literally seriously still very simply kinda lowkey basically truly
  genuinely totally completely maybe probably also sometimes often usually already always quite fucking
  freaking tbh ngl fr lol lmao please pls somehow almost nearly now

word_classes:
  end: ¶ and but or because if when anymore tonight today tomorrow soon forever again yet i instead anyway lately
  not: not never no
  would: will would could can might may should shall
  my: my his her their our
  the: a an the my his her their our this that these those some
  self: myself himself herself themselves themself yourself oneself
  me: me us her him
  number: "# two three four five six seven eight nine ten twelve fifteen twenty thirty forty fifty sixty hundred"
  want: want wish hope pray longing ready prefer deserve decide plan urge tempted desire choose intend rather crave beg
  think: think thought imagine picture fantasise fantasize fantasising fantasizing fantasy daydream consider contemplate
  say: say tell talk text write post mention joke hint message swear warn promise whisper
  everyone: everyone anyone nobody people world they family them
  partner: partner husband wife boyfriend girlfriend fiance fiancee spouse ex lover missus
  child: >-
    baby newborn infant toddler child kid son daughter stepson stepdaughter niece nephew grandson granddaughter
    grandchild teen teenager boy girl pupil student twins
  relative: >-
    mother mum mums moms dads mom mam father dad daddy parent stepdad stepfather stepmum stepmom stepmother stepbrother brother
    sister uncle aunt cousin grandma grandpa grandad grandmother grandfather gran nan laws family
  acquaintance: >-
    friend bestie buddy mate flatmate housemate roommate neighbour neighbor boss manager supervisor colleague coworker
    teacher tutor professor coach instructor carer caregiver aide babysitter nanny landlord employer priest pastor imam
    leader man guy woman stranger classmate doctor therapist staff someone
  person: he she they <partner> <relative> <acquaintance> son daughter teen teenager grandson nephew stepson
  pet: dog cat puppy kitten pet horse rabbit hamster parrot
  skin: wrist arm forearm thigh leg hip skin vein throat stomach flesh knuckle
  body_part: >-
    <skin> neck hair face head tooth nose jaw rib finger lip mouth belly eardrum ear eye cheek collarbone skull chest
    shoulder windpipe
  drug: >-
    pill tablet meds medication medicine painkiller paracetamol tylenol ibuprofen advil aspirin insulin opioid oxy oxys
    xanax codeine morphine antidepressant sleepers prescription benzos fentanyl ambien zopiclone tramadol valium
    benadryl lithium capsule sedative heroin oxycodone hydrocodone percocet vicodin diazepam klonopin seroquel
    quetiapine amitriptyline propranolol acetaminophen opiate barbiturate
  height: >-
    bridge roof rooftop cliff balcony ledge overpass viaduct carpark tower quarry railing parapet pier building edge dam
    gorge ravine skyscraper
  vehicle: train bus truck lorry car tube subway traffic semi freight
  water: sea river lake ocean water canal reservoir tide waves
  weapon: gun knife shotgun pistol rifle revolver handgun firearm weapon machete axe crossbow bullet ammo glock
  afraid: afraid scared terrified frightened fearful petrified fear dread
  assault: >-
    hit beat punch slap smack kick choke strangle shove batter stab headbutt headbutted whip throttle smother suffocate
    bash backhand backhanded thrash attack bite pinch burn scald whack thump wallop
  handle: >-
    grab push pull drag throw pin hold twist squeeze shake slam knock yank bend break crack split force press grip
    stamp stomp restrain tie cover smash bang dislocate fracture rip
  everyday: >-
    job career boss manager colleague coworker team company business startup project meeting deadline interview
    promotion client office offer contract presentation commute salary role thesis degree course phd novel
    character poem screenplay film movie podcast band album song painting hobby gym marathon diet yoga climbing
    hike hiking camping skiing surfing sailing fishing skydiving bungee vacation trip travel retreat abroad
    lease renovation repair garden plant cooking recipe tattoo haircut dating crush venue friendship instagram
    app shop sell retire retirement league club choir committee volunteer engaged taper vet freelance
    freelancing propose apply application firm study audition piano language flight neighbourhood puppy adopt
    raise customers blog art creative teaching workshop conference budget product coffee marry habit goal
    meditation pleasure assumption tarot spaniel apps sales marketing revision sport football tennis golf
    training shopping chores furniture builder boundaries lesson opportunity ordinary clutter declutter sugar
    renovate networking spreadsheet masters layoffs redundancy
