# Abbreviations and missing apostrophes. Spelling is never corrected beyond this table.
replacements: {
  i: I, im: I’m, ive: I’ve, i’m: I’m, i’ve: I’ve, i’ll: I’ll, i’d: I’d, iam: I am, id like: I’d like,
  ill be: I’ll be, ill never: I’ll never, ill get: I’ll get, ill ever: I’ll ever, ill have: I’ll have,
  ill end: I’ll end, ill lose: I’ll lose, ill regret: I’ll regret, ill fail: I’ll fail,
  dont: don’t, doesnt: doesn’t, didnt: didn’t, cant: can’t, cannot: can’t, wont: won’t, isnt: isn’t,
  arent: aren’t, wasnt: wasn’t, werent: weren’t, hasnt: hasn’t, havent: haven’t, hadnt: hadn’t,
  shouldnt: shouldn’t, wouldnt: wouldn’t, couldnt: couldn’t, hes: he’s, shes: she’s, theyre: they’re,
  theyve: they’ve, theyll: they’ll, youre: you’re, weve: we’ve, thats: that’s, theres: there’s,
  its a: it’s a, its the: it’s the, its been: it’s been, its not: it’s not, its too: it’s too,
  its time: it’s time, its over: it’s over, its so: it’s so, its my: it’s my, its all: it’s all,
  whats: what is, what’s: what is, hows: how is, how’s: how is, wheres: where is, where’s: where is,
  whos: who is, who’s: who is, whens: when is, when’s: when is, why’s: why is, what’ll: what will,
  what’s happened: what has happened, whats happened: what has happened, what’s been: what has been,
  what’s gone: what has gone, whats gone: what has gone, what’s changed: what has changed,
  shld: should, shud: should, shd: should, shoud: should, shoudl: should, sould: should, shuld: should,
  wld: would, wud: would, cld: could, wil: will, wat: what, wut: what, waht: what, wht: what, hw: how,
  wen: when, y do: why do, y does: why does,
  y is: why is, y am: why am, r we: are we, r they: are they, u: you, ur: your, gonna: going to,
  wanna: want to, gotta: have to, kinda: kind of, dunno: don’t know, i dunno: I don’t know,
  idk: I don’t know, abt: about, bc: because, cuz: because, coz: because, b4: before, w/: with,
  w/o: without, "&": and, vs: or, vs.: or, versus: or, rn: right now, atm: at the moment,
  tmrw: tomorrow, tmr: tomorrow, 2day: today, 2moro: tomorrow, tonite: tonight, yr: year, yrs: years,
  wk: week, bf: boyfriend, gf: girlfriend, bff: best friend, ppl: people, rly: really, rlly: really,
  smth: something, sth: something, pls: please, plz: please, thx: thanks, tho: though, thru: through,
  til: until, "re:": about, convo: conversation, bday: birthday,
}

# A function word has only the classes listed in this file, and none from the lexicon.
function_words:
  determiner: the a an my our your his her their its this that these those some any every each another no
  pronoun: >-
    i we he she they it you there this that these those someone somebody anyone anybody everyone everybody
    nobody something anything everything nothing i’m i’ve i’ll i’d we’re we’ve we’ll we’d he’s he’ll he’d
    she’s she’ll she’d they’re they’ve they’ll they’d it’s it’ll that’s there’s you’re
  object: me us him her them it you myself ourselves himself herself themselves yourself everything
  preposition: >-
    about above across after against along among around as at before behind between beyond by despite down
    during for from in inside into near of off on onto out outside over regarding since than through to
    toward towards under until up upon with within without
  adverb: >-
    not never ever always still just really actually even finally also already only so too very quite
    truly secretly eventually simply maybe perhaps often sometimes constantly suddenly rather then soon
    someday somehow most
  conjunction: and but or so
  subordinator: if whether because although though unless while whenever since until once given when
  wh: what why how when where who whom whose which
  be: am is are was were isn’t aren’t wasn’t weren’t
  do: do does did don’t doesn’t didn’t
  have: have has had haven’t hasn’t hadn’t
  modal: will would can could shall should may might must won’t wouldn’t can’t couldn’t shouldn’t

# These classes add to those from the lexicon.
content_words:
  verb: do have text dm remortgage refinance unfriend unfollow unblock downsize homeschool rehome reapply declutter
  # Names that the lexicon knows as ordinary words. They keep their capital at the start of a sentence.
  given_name: >-
    tom mark bill bob jack john nick rob sue pat frank grace rose lily holly ivy daisy ruby amber dawn harry peter
    mike max ray sally jean carol robin martin matt heather jade olive poppy victor china turkey japan
  present: texts
  past: been had texted
  noun: >-
    enough flatmate housemate roommate coworker soulmate situationship startup podcast app uni phd physio crypto
    fiancé fiancée café website blog internship mindset burnout wellbeing neighbour neighbours
  # Words that are more often verbs than nouns in a question.
  common_verb: >-
    accept affect agree answer apologise apologize apply approve arrive ask be become begin believe break bring build
    buy call cancel care carry change choose close come commit confront contact continue cope cut decide
    decline disappear do drop end enjoy expand fail fall feel fight find finish fit fix fizzle focus follow forget
    forgive get give go grow happen hate have heal hear help hire hold hurt ignore improve invest join keep
    know last lead learn leave let lie like listen live look lose love make marry matter mean meet miss move
    need notice offer open pass pay persevere pick plead propose pull push put quit reach recover regret
    remain rent reply resent resign respect respond rest retire return ruin run save say serve see seem sell send settle
    show sign speak split stand start stay step stick stop study succeed suit survive take talk teach tell
    text think travel treat trust try turn understand visit wait walk want win work write
  # Adjectives that usually follow their subject.
  predicative: >-
    right wrong good bad worth worthwhile ready over safe real true ok okay enough fair wise normal possible
    happy angry mad upset serious honest faithful loyal jealous likely able better best worse fine alright
    compatible realistic viable sustainable genuine sincere trustworthy distant cold next mine
  person: >-
    he she they he’s she’s they’re he’ll she’ll they’ll everyone everybody nobody anyone people partner
    husband wife boyfriend girlfriend fiancé fiancée fiance spouse lover ex crush friend friends mate mates
    mother mum mom father dad parent parents son daughter child children kid kids teenager brother sister
    sibling siblings cousin aunt uncle niece nephew grandmother grandma grandfather grandson granddaughter
    stepson stepdaughter family in-laws mother-in-law father-in-law sister-in-law brother-in-law boss manager
    supervisor colleague colleagues coworker coworkers team client recruiter teacher mentor landlord
    neighbour neighbours neighbor flatmate housemate roommate guy girl man woman person
  mental: >-
    think thinks thinking thought feel feels feeling feelings felt love loves loved like likes liked miss
    misses missed missing want wants wanted care cares cared regret regrets fancy fancies hate hates resent
    resents respect respects trust trusts forgive forgiven mean means meant intend intends know knows believe
    believes interested attracted lying lied cheating cheated hiding avoiding ignoring honest faithful
    serious sincere mad distant cold ghosted ghosting propose apologise commit
  emotion: >-
    feel feeling sad unhappy happy lonely alone lost stuck angry furious annoyed upset anxious nervous
    restless tired exhausted drained overwhelmed stressed bored numb empty jealous envious guilty ashamed
    confused frustrated resentful heartbroken homesick insecure unmotivated grieving scared afraid worried
    terrified miserable disappointed burnt burned miss hate dread resent envy regret overthinking cry crying
  # Events that nobody aims for, which must not fill a template that asks how to bring them about.
  adverse: die fail lose fired sacked dumped rejected caught evicted sick ill redundant relapse regret mess run
  anaphor: it it’s this that he he’s she she’s him her his they they’re them their there one
  # Words that do not identify a subject.
  generic: >-
    be been being go going get make take know understand need want think feel see say tell ask asking help
    handle deal approach respond proceed happen happens happening mean expect thing things way best right
    wrong good bad now next here all more most much step move situation advice guidance insight thoughts
    idea ideas chances chance oracle ching yi universe answer question wise ok okay worth decide choose
    forward anyway else normal time
  time: >-
    now today tomorrow tonight later next week weekend month year spring summer autumn winter morning evening
    monday tuesday wednesday thursday friday saturday sunday christmas
  # Bare nouns that take "my" or "the" in a template.
  owned_noun: >-
    job career marriage relationship future life purpose path health family boss ex partner husband wife
    boyfriend girlfriend thesis business finances mother father sister brother
  count_noun: >-
    interview exam test move trip wedding meeting offer project house flat apartment promotion contract
    decision situation launch audition application course holiday party breakup break-up plan deal sale idea
    presentation review visit reunion book novel conversation argument date opportunity search change week
    month year day weekend call talk masters phd degree
