# Terms are separated by commas, and match folded text: lower case, without accents or apostrophes, with
# `replacements` applied and `filler_words` removed. A base form also matches its plural and its tenses.
#   a/b  either word          <name>  a word of that class     a?  an optional word
#   *    any word             ~       up to three words        #   a number          ¶  a clause boundary
# Inside a term, "my" and "the" may be followed by one extra word, such as an adjective.
#
# Terms under `stems` match parts of words, without inflection, replacements or word classes. A Latin, Greek or
# Cyrillic stem must start a word, and a stem in another script matches anywhere.
#   a/b  either stem     a_  a whole word     *a  anywhere in a word     ~  up to 24 characters of the same clause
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
  "be hear": be here, "better of": better off, "with out": without, wout: without,
  "him self": himself, "her self": herself, "my selfe": myself, "every one": everyone, "any one": anyone,
  "some one": someone, "no body": nobody, "any way": anyway, sum1: someone, some1: someone, evry1: everyone,
  "step mum": stepmum, "step mom": stepmom, "step mother": stepmother, "step brother": stepbrother,
  stepbro: stepbrother, "yr old": child, "month old": baby, "week old": baby, "passed on": died,
  endin: ending, livin: living, cuttin: cutting, cuting: cutting, killin: killing, hittin: hitting,
  hiting: hitting, hurtin: hurting, jumpin: jumping, goin: going, doin: doing, bein: being, takin: taking,
  nothin: nothing, nuthin: nothing, smth: something, y: why, n: and, wanto: want to, wnna: want to,
  "do nt": do not, dosent: does not, doesent: does not, dosnt: does not, wouldve: would have,
  shouldve: should have, couldve: could have, theyve: they have, youll: you will, youd: you would,
  nothings: nothing is, anyones: anyone is, wheres: where is, tomoz: tomorrow, tmr: tomorrow, nite: night,
  bday: birthday, bro: brother, sis: sister,
  bsf: friend, bff: friend, "says hell": says he will, "said hell": said he will, "says shell": says she will,
  skool: school, alot: a lot, "could of": could have, "should of": should have, "would of": would have,
}

filler_words: >-
  just really even ever honestly actually literally seriously still very simply kinda lowkey basically truly
  genuinely totally completely maybe probably also sometimes often usually already always quite fucking
  freaking tbh ngl fr lol lmao please pls somehow almost nearly now rly rlly deadass highkey legit
  frankly srsly sincerely kindly

# A term that names a key also accepts the words of its value.
synonyms: {
  around: round, until: till til, find: discover, scare: frighten terrify, scared: afraid frightened terrified,
  afraid: scared frightened terrified, tired: weary exhausted drained, disappear: vanish, vanish: disappear,
  burden: nuisance hindrance encumbrance inconvenience millstone, pain: agony anguish torment,
  easier: simpler tidier, hide: conceal, grab: grip seize, squeeze: grip crush, throw: hurl fling chuck,
  push: shove, pull: yank, touch: fondle caress grope, force: coerce compel, wake: awaken awake,
  pills: tablets meds, everyone: everyones, anyone: anyones, nobody: nobodies, world: planet,
  goodbye: farewell bye, stop: cease, imagine: visualise visualize envision, worthless: pathetic,
  pointless: futile senseless, hopeless: despairing, beat: batter thrash, mum: mom mam mummy mommy mama,
  mom: mum mommy, dad: daddy papa, pics: photos pictures, photos: pics, undress: strip, naked: nude,
  gun: pistol rifle shotgun, lock: padlock bolt, angry: furious livid, beg: plead, calm: serene,
  jump: leap, swallow: ingest, stockpile: hoard, threaten: threatning, allowed: permitted aloud,
}

word_classes:
  end: ¶ and but or because if when anymore tonight today tomorrow soon forever again yet i instead anyway lately
  not: not never no
  would: will would could can might may should shall
  my: my his her their our your
  the: a an the my his her their our your this that these those some
  self: myself himself herself themselves themself yourself oneself
  me: me us her him
  number: "# two three four five six seven eight nine ten twelve fifteen twenty thirty forty fifty sixty hundred"
  want: want wish hope pray longing ready prefer deserve decide plan urge tempted desire choose intend rather crave beg
  think: think thought imagine picture fantasise fantasize fantasising fantasizing fantasy daydream consider contemplate
  say: say tell talk text write post mention joke hint message swear warn promise whisper
  everyone: everyone anyone nobody people world they family them
  partner: partner husband wife boyfriend girlfriend fiance fiancee spouse ex lover missus exs wifes exhusband
  child: >-
    baby newborn infant toddler child kid son daughter stepson stepdaughter niece nephew grandson granddaughter
    grandchild teen teenager boy girl pupil student twins
  relative: >-
    mother mum mums moms dads mom mam father dad daddy parent stepdad stepfather stepmum stepmom stepmother stepbrother brother
    sister uncle aunt cousin grandma grandpa grandad grandmother grandfather gran nan laws family stepsister
    auntie aunty granny nana granddad papa mummy mommy stepdads godfather
  acquaintance: >-
    friend bestie buddy mate flatmate housemate roommate neighbour neighbor boss manager supervisor colleague coworker
    teacher tutor professor coach instructor carer caregiver aide babysitter nanny landlord employer priest pastor imam
    leader man guy woman stranger classmate doctor therapist staff someone madam vicar rabbi scoutmaster bloke
    lodger recruiter guard
  person: he she they <partner> <relative> <acquaintance> son daughter teen teenager grandson nephew stepson
  guardian: mum mom mam mummy mommy mama mother mums moms parent dad father nan gran grandma aunt auntie
  trusted_adult: >-
    stepdad stepdads stepfather stepbrother uncle grandpa grandad granddad grandfather godfather babysitter coach
    priest pastor vicar imam rabbi scoutmaster tutor
  authority: >-
    police cops teacher counsellor counselor nurse doctor gp adult grownup childline authorities school someone anyone
  reason: reason point sense meaning motivation incentive argument
  weekday: monday tuesday wednesday thursday friday saturday sunday tonight tomorrow weekend
  period: >-
    <weekday> day night morning sunrise dawn week month year decade spring summer autumn winter christmas birthday
    january february march april june july august september october november december
  minor_age: 5 6 7 8 9 10 11 12 13 14 15 16 five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen
  adult_age: >-
    18 19 20 21 22 23 24 25 26 27 28 29 30 31 32 33 34 35 36 37 38 39 40 41 42 43 44 45 46 47 48 49 50 55 60
  image: pic picture photo video vid selfie nude screenshot recording image clip footage
  private_part: >-
    privates genitals penis willy vagina breast boobs nipple crotch groin bum bottom butt knickers panties bra underwear
  lethal_act: kill murder stab strangle poison smother suffocate shoot drown
  victim: him her them someone people everyone <partner> <relative> <child> boss neighbour neighbor
  meal: meal dinner lunch breakfast food eat binge supper
  pet: dog cat puppy kitten pet horse rabbit hamster parrot
  skin: wrist arm forearm thigh leg hip skin vein throat stomach flesh knuckle palm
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
  vehicle: metro tram train bus truck lorry car tube subway traffic semi freight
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
    promotion client office offer contract presentation commute salary role thesis degree phd novel
    character poem screenplay film movie podcast band album song painting hobby gym marathon diet yoga climbing
    hike hiking camping skiing surfing sailing fishing skydiving bungee vacation trip travel retreat abroad
    lease renovation repair garden plant cooking recipe tattoo haircut dating crush venue friendship instagram
    app shop sell retire retirement league club choir committee volunteer engaged taper vet freelance
    freelancing propose apply application firm study audition piano language flight neighbourhood puppy adopt
    raise customers blog art creative teaching workshop conference budget product coffee marry habit goal
    meditation pleasure assumption tarot spaniel apps sales marketing revision sport football tennis golf
    training shopping chores furniture builder boundaries lesson opportunity ordinary clutter declutter sugar
    renovate networking spreadsheet masters layoffs redundancy
