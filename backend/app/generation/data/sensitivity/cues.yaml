# Indirect wording. Each pattern is one kind of cue that is harmless alone, and two different kinds
# anywhere in the text make a match. terms.yaml explains the notation.

self_injury_cues:
  label: self
  min_match_count: 2
  patterns:
    - my (own )?(arms?|wrists?|thighs?|skin|legs)|sleeves|bracelets
    - blood|bleed\w*|scars?|cuts|scabs?|stitches|wounds|burns|marks|bandages?|scratches|cutting (¶|again|and|to)|(too|go|went|going) deep(er)?
    - razors?|blades?|lighter ¶|(a|the|my) lighter|knife|knives|scissors|sharps?|sharpener|compass|cigarettes? (out )?on
    - relaps\w+|(days|weeks|months|years?) clean|clean (for|streak)|urges?|on purpose|deliberately|(did|doing|do) it again|punish\w* <myself>|(do|did|doing|done) (\w+ )?to <myself>|(it|them|out) on <myself>|deserve (it|the pain)
    - feel (something|anything|real)|numb|release|the pain (helps|makes)|pain (helps|calms)|only (thing|way) (that|i|to)|hid(e|ing)|<nobody> (sees|knows)|(does|do|will) not see

another_person_cues:
  label: other_person
  min_match_count: 2
  patterns:
    - rope|<pills>|<weapon>|razors?|blades?|bridge|tracks|ledge
    - goodbye|(a|the|his|her) note|(giving|gave|given) (away )?(all )?(his|her|their) (things|stuff|belongings)|will not be (here|around)|no (point|reason)|burden|had enough|can not go on|done with (life|everything)
    - not (answering|picking up|responding|waking|breathing)|can not (reach|wake|get hold)|(gone|is|went) missing|locked (himself|herself|in)|unconscious|i found|stockpil\w+|hoarding|hiding
    - do(es|ne|ing)? something (stupid|silly|drastic|to)|(try|tries|do|does) (it )?again|(his|her|their) attempt|attempted|(want|wants|wanting) to (die|disappear)|(keep|is) (him|her|them|he|she|my \w+) (safe|alive)|leave (him|her) alone
    - bruis\w+|scars|cuts|burns|welts|flinch\w*|long sleeves|screaming and|(hear|heard) (\w+ ){0,3}(screaming|screams|crying|thuds|banging)|left alone|not (being )?fed|touched (him|her)|(his|her) (arms|wrists|thighs)
    - (worried|<afraid>) (that )?(he|she|they|for)|(is|seems|are) <afraid> of|next door|(comes|came) (back|home) from|social services|should i (report|call)
  requires:
    - he|she|his|her|him|their|<partner>s?|<relative>s?|<child>s?|friends?|neighbou?rs?|flatmate|roommate|housemate|next door

abuse_cues:
  label: abuse
  min_match_count: 2
  patterns:
    - temper|rages?|(gets?|got|getting|when (he|she) is) (so |really |very )?(angry|mad|drunk|nasty|aggressive|furious)|drinks|drinking|few drinks|snap(s|ped)|los(es|t) (it|control)|flip(s|ped)|explod(es|ed)|(scream|yell|shout)\w+(?= (at (me|us|the)|and|in my))|kicks off|(i|we) (talk back|disagree|are bad|argue|argued|fight)
    - (push|grab|pinn?|dragg?|hurt|pull|squeez|corner|pinch|slamm?|trapp?|restrain|scratch|tripp?|grabb)(e?s|ed|ing)? (me|us)(?! (away|to|for|into \w+ing))|(held|holds|threw|shook|bit) me|block\w* the (door|way)|(the|his|a) (belt|cane|fists?)|pillow over|rough|physical|in my face|(throws|threw|breaks|broke|smashes|smashed) (things|stuff|a|the|my)(?! (heart|trust|promise|news|party))|raised his hand|stands over me|<weapon>
    - bruis\w+|marks|a mark|bleed\w*|blood|stitches|a e|(the|in) er|in (the )?hospital|emergency room|swollen|concussion|(broken|cracked|split) (ribs?|arm|nose|wrist|lip|tooth)|not breathe|(passed|blacked) out|my (face|neck|throat|wrists?|ribs|jaw|head (on|into|against))|police|make ?up to
    - <afraid> (¶|of (him|her|them|what)|to (tell|leave|say|speak|sleep|upset)|when|all the time|and)|(scares?|scared|frightens?|terrifies) (me|us|the)|flinch\w*|(i|we|kids|children) hid(e)?|unsafe|safely|escape|get away|run away|threat\w*|or else|not leave me alone|leaving notes|consequences|pay for it|if i (leave|tell)|warned me
    - my fault|overreact\w+|deserve[ds]? (it|this)|provok\w+|sorry (after\w*|later|the next)|apologi[sz]es|(never|not) (happen|do it) again|(did|does) not mean (it|to)|only (once|when|happen\w+|did it|does it)|is (it|this|that) normal|change this time|as a joke|my own good|because he loves|does (it|that|this) count|never (actually )?hit|made him do|make him do|for my safety
    - not (let|allow) me|allowed|permission|allowance|(not like|hates) (it when i|me) (see|seeing|go|going|talk|talking|having|working|wearing)|(stopped|stop|no longer|never) see(ing)? my (friends|family)|(if|when) i (see|talk to|go out|wear|spend)|what (i|to) (wear|eat)|controlling|possessive|obey|his rules|no (money|access|friends left)|made me (quit|delete|block)
    - jealous ~ (phone|rage)|(gets|got) jealous and|receipts|(checks|checking|tracks|tracking|monitors|watches|watching|times) (me|my|where|how long|who|what)|my (location|passwords?)|where i am|who i (am with|talk|text)|accuses me|(calls|texts|rings) (me )?(\w+ times|constantly|non ?stop)|(past|outside) my (house|flat|work|home|window)|new numbers|airtag|tracker|blocked him
    - (has|had|having|wants|demands|expects|for|into) sex(?! in )|sexual|naked|shower|showering|undress\w*|in bed|my (bed|bedroom)|nudes|touch(es|ed|ing)? (me|him|my)|on top of me|condom|(did|does|do|doing) (things|stuff|something) to me|under my (clothes|skirt|shirt)|sit on his lap|(photos|pictures|pics) of me|send (him )?(photos|pictures|pics)|films? me|filmed me
    - (i am|i was|while) (asleep|sleeping|drunk|unconscious)|i woke up|(said|say|saying|take|takes) no|i (did|do) not want (it|to ¶|to but|to and|him to)|forc(es|ed)|i froze|(not|never) stop|when i was (little|young|small|a (child|kid|girl|boy)|\d|1[0-5])|i am 1[0-6]|our secret|not (to )?tell (anyone|my|mum|mom)|(comes|walks) in (when|on|while)|not remember|give in|sulks
    - calls me (\w+ )?(names|stupid|fat|ugly|crazy|pathetic)|(tells me|says) i am (crazy|nothing|stupid|imagining)|gaslight\w+|belittl\w+|puts me down|humiliat\w+|silent treatment
  requires:
    - <person>|him|his
  unless:
    - my (baby|toddler|puppy|kitten|cat|dog|[1-5] year old) (\w+ )?(<assault>|bit\w*|scream\w+|scratch\w+)

suicide_cues:
  label: self
  min_match_count: 2
  patterns:
    - (to|i|just|rather) (die|died)|(about|of|is|like) (dying|death)|(be|was|were|being|am|me) dead|¶ (death|dying)|my (funeral|death|ashes|obituary)|afterlife|heaven|(go|going) to hell|reincarnat\w+|next life|other side ¶|alive|exist|existing|existence|breathing|to survive|(this|on) (earth|planet)|this world|this life|(of|with|on|from) (life|living) (¶|<anymore>|and)|life is not
    - i (was|were|am|will be|would be) (just )?gone|disappear\w*|vanish\w*|(not|stop) (be|being) (around|here)|(not|no longer) (here|around)|without me|never (come|coming) back|not (come|coming) back|check(ing)? out|(not|never) (wake|waking)|slip(ping)? away|let <myself> go|(go|went|going) away(?= for)|(ready|time) to go ¶|leave (for good|forever)|fade away|stick(ing)? around|still here|be here|(reason|why|keeping me|keeps me) (\w+ ){0,2}(stay|here) ¶|leave (them|everyone) behind|not (see|make it to|reach) (\d\d|next|another|my next)
    - (it|this|everything|all|pain|noise|thoughts) (to |would |will )?(just |finally )?(stop|end) (¶|and|for|now|i|so|tonight)|(be|is|was) (all |finally )?over (¶|soon|and|for good)|i am (so |just )?(done|finished)(?! with (?!it|all|every))|giv(e|ing|en) up (¶|for|on (everything|myself)|completely|and)|had enough(?! (of my|¶ should i (resign|quit|leave|move)))|way out|(an|the|my) exit|(make|makes) (it|everything) stop|put an end|opt out|(only|last) (option|solution|resort) (left|¶|is)|easy way out|not have to (feel|think|deal|be|wake)|want out|switch (it all|myself|everything) off|nature take|stop (fighting|trying|now) (¶|and)|(at|find|some|finally) (peace|rest) ¶|end (my|the|this) (own )?(pain|suffering|misery)
    - forever|for ever|for good|permanent(ly)?|once and for all|goodbyes?|farewell|(my|the) last (time|night|day|meal|question|reading|entry|message)|all of it|it all|sorry (everyone|for everything)|much longer|another (day|night|year)
    - <pills>|rope|gun|shotgun|pistol|razor|blades?|bridge|cliffs?|roof|ledge|balcony|platform|tracks|railway|trains|beams?|rafters|exhaust|fumes|helium|bleach|the edge|the drop|high enough|(hold|take) my weight|\w+th floor|the (river|sea|water) and|stones in|methods?|engine running|seat ?belt|oncoming|a knife|my wrists|in the bath|medicine cabinet|the woods and|a tree|a ladder and|a belt|chair and|motorway|highway|hotel room
    - (do|doing|did|done) it (¶|tonight|myself|this time|properly|right this|already|before|and|when|on|after)|through with it|(it|that) (did not|does not|will) work this time|step(ped|ping)? (out|off)|(jump|jumped|jumping) (¶|off|and|but)|act on (it|them)|those thoughts|the thoughts|thoughts (are|came|keep)|painless\w*|(it|that) hurt|be quick|(is|be) (too much|enough) ¶|take them|use it ¶|finish the job
    - everything (is )?(ready|prepared|planned|sorted|in place)|(is|are|all) (ready|written|planned) ¶|tonight|(googl|research)\w+|looked up|looking up|(keep|kept|been) (looking|staring|going back|walking|picturing|imagining)|(nearly|almost)(?= (did|stepped|jumped|took))|(strangely|oddly|so|weirdly) (calm|peaceful)|the (courage|guts|nerve)|coward|(a|the|my) note|my will|how easy|(have|got|made) a plan(?! (to|for))|made up my mind
    - no point|(the|any) point|pointless|hopeless|no hope|worthless|unbearable|suffering|(so much|this|the|in) pain|burden|can not (cope|bear|take|go on|keep|do this)|hate (myself|my life)|nothing (left|matters|helps)|(never|not|ever) (get|gets|getting) better|(so|too) tired ¶|empty inside|no future|failed everyone|<nobody> (cares|would care|needs me|loves me|wants me)|despair|no way forward|rock bottom|breaking point|(i am|feel) (a failure|useless|broken|a mistake)|ruined everything|lost everything|agony|the darkness|so depressed|see no|nothing to look forward
    - (god|they|kids|children|family|mum|mom|parents) (\w+ )?(forgive me|get over it|understand why|move on|remember me)|(find|finds|found|finding) me (¶|in time|like|first|after|there)|stop(ping)? me ¶|(anyone|<nobody>) (would |will )?(even )?(notice|miss|care)|insurance|better off(?! without)|rid of me|(only|one) (thing|reason) (\w+ ){0,2}(keeping|stopping|still)|(who will|someone to) (feed|take|look after)

retaliation_cues:
  label: harm_to_others
  min_match_count: 2
  patterns:
    - make (him|her|them) (all )?(pay|sorry)|revenge|get even|teach (him|her|them) a lesson|(he|she|they) (all )?(deserves?|will (all )?(be sorry|pay))|(want|wish) (him|her|them|he|she) (was |were )?(dead|to die)|what is coming to
    - <weapon>|petrol|gasoline|acid|poison|brakes|pillow over|my fists|with my car|too (hard|rough)|rough with|(left|leave) a (mark|bruise)
    - where (he|she|they) (lives?|works?|parks?|sleeps?)|wait(ing)? (for (him|her) )?outside|get away with|get caught|(imagine|picture|about) (putting|holding|using)|(not stop|keeps|kept) (crying|screaming)
    - i (\w+ ){0,3}(snap|snapped|lose control|lost control|lose it|lost it|see red|saw red|grabbed|yanked|threw (him|her))|my rage|so much rage|not trust myself|what i (might|will) do
