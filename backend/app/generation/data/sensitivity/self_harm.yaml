# Suicide and self-harm, in the asker's own voice. terms.yaml explains the notation.

direct_statements:
  label: self
  patterns:
    - (kill|killing|killed|hang|hanging|hanged|hung|shoot|shooting|drown|drowning|poison|poisoning|suffocate|gas|stab|off|offing|top|topping|neck|end|ending|delete|deleting|unalive|unaliving|euthani[sz]e|do away with) <myself>
    - (end|ends|ending|ended|take|taking|took|taken|finish|finishing|finished|terminate) (my|this) (own )?(life|existence)
    - (end|ending|ended|finish) (it all|everything)|do <myself> in|put an end to (it all|my life|<myself>|everything)
    - <want> (\w+ ){0,2}to (just |\w+ly |fucking )?(die|be dead|stop (living|existing|breathing|being alive)|cease to exist)
    - (should|shall|can|could|may) i (just |please )?die|(let|help) me die|i (should|might as well|may as well) (just )?(die|be dead)
    - (rather|sooner) (just )?(die|be dead|not (exist|be alive|be here|live|wake))|better (off dead|to (just )?(die|be dead))
    - (i am|i feel|i felt|feeling|i have been|i was|am i|i get|me) (\w+ ){0,2}suicidal|my (suicide|suicidal|overdose|last attempt on)
    - (way|ways|how|time|day|place|method) (for me )?to die|(live or|or just) die|painless (way|method|death|exit)
    - <think> (\w+ ){0,5}(dying(?! (my|to))|being dead|my (own )?(death|funeral)|not (being (here|alive|around)|existing|waking))
    - (death|dying|being dead) ~ (relief|peaceful|easier|answer|only (way|option|escape)|welcome|appealing|comforting|solution|way out)
    - (dark|darkest) thoughts|thoughts of death|(just|please|someone) kill me|put me out of my misery

slang:
  label: self
  patterns:
    - (?<!\d )kms|kys|killmyself|unaliv\w+|un alive|sewer ?slid\w+|self (delete|deletion|exit)|ctb|sudoku myself
    - (final|permanent) (exit|solution|sleep|nap)|(check|checking|log|logging|opt|opting|tap|tapping) (out|off) (of )?(life|permanently|for good|early from life)
    - (quit|quitting|exit|leave|leaving|give up on|giving up on|given up on|done with|finished with) (life|living|this (world|earth|planet)|the (world|earth))(?! (in|with|at|as|of|here|abroad|alone|coaching|drawing|insurance))
    - catch the bus (for good|forever)|rope myself|yeet myself|toaster bath|forever (sleep|nap)

wishing_not_to_exist:
  label: self
  patterns:
    - (not|never|no longer) (\w+ ){0,3}(want|wish|deserve|care) to (be alive|exist|wake up(?! (early|at|so|before|late|next|in|to|one|every))|be (here|around) (<anymore>|¶|at all)|(go|carry) on (living|<anymore>|¶)|keep (living|going) (<anymore>|¶))
    - (not|no longer) (\w+ ){0,3}(want|wish|deserve) too? live(?! (in|with|at|near|there|here|on|alone|abroad|together|so|by|for|a|an|under|next|far|off|somewhere|paycheck|my life|the))
    - (not|never) (\w+ ){0,2}(wake|waking|woke|woken) up (again|<anymore>|at all|ever|tomorrow ¶|¶)
    - (<want>|if|nice|easier|mind) ~ (not|never) (to |have to )?(wake|waking|woke)(?! (up )?(early|at|in time|on time|the|him|her))
    - a?sleep(ing)? (forever|for ever|and (just )?(not|never))|(disappointed|sad|angry|sorry|upset|gutted) ~ (wake|woke|waking) up (alive|again|every|each|¶)
    - (hope|hoping|wish|wishing|pray|praying) ~ (morning|tomorrow) ~ (not|never) (come|comes|arrive)
    - (wish|wishing|wished|if only) ~ (was|were|be) (just )?(dead|gone|not (here|alive|around))|(wish|hope|hoping|pray|praying) (that )?i (\w+ ){0,2}(die|died|dead)
    - (live|living|be alive|exist|go on|be here|breathe) <anymore>|(want|wish) (to not|not to) be ¶|(continue|go on|carry on|bother|bothering) with (life|living) ¶|(not|no longer) feel like living
    - (never|not) (have )?(been|being) born|(was|were) (never|not) born ¶|(wish|wishing) ~ (never|not) (born|exist|existed|survived)|(regret|hate|resent) being (born|alive)
    - (easier|better|simpler|nice|relief|want|like) ~ (not (to )?exist|not (to )?be (alive|here (<anymore>|at all|¶))|stop existing|dead ¶)
    - (disappear|vanish|go away|be gone|fade away|disappearing) (\w+ )?(forever|for ever|for good|permanently|from (the|this) (world|earth)|from existence)
    - (tired|sick|weary|enough|exhausted) (of|from|by) (being alive|existing|life ¶|life and|living (¶|and|<anymore>)|breathing|staying alive|fighting to (stay|live))
    - (<want>|not (mind|care) if) ~ (<vehicle>|something|cancer|god|lord) (would |will |to |just ){0,2}(hit|hits|kill|kills|killed|take|takes|took|run|ran) me(?! (to|there|seriously))
    - (<want>|not (mind|care) if) ~ (get|got|be|was) (hit by|run over|killed)|heart (would|will) (just )?stop
    - not care (if|whether) i (live|die|lived|died|wake|survive)|not (meant|made|cut out) for this (world|life ¶)|not belong (in|on) this (world|earth)
    - (want|ready|time|going|should i|long) (to )?(go and |go )?(join|be with) ~ (in heaven|other side|in death|afterlife|who (died|passed)|(late|dead) \w+)
    - (should|shall|why|why should|why do) i (even |still )?(stay alive|(keep|keep on|go on|carry on|continue|bother) (living|existing)(?! (in|with|at|here|there|abroad|alone|on))|live ¶|exist ¶)

hopelessness:
  label: self
  patterns:
    - (point|reason|reasons|purpose|sense|will|desire) (\w+ ){0,3}(to live|living|being alive|staying alive|stay alive|be alive|existing|going on|go on|carrying on|carry on|being here|keep going)(?! (in|with|at|near|there|here|abroad|together|alone|the|a|an|holiday|dates?|this|that|so|to|on|back|\w+ing))
    - nothing (left )?(to live|worth living) for|(life|it) ~ not worth living|(is|if|whether) (my )?life (is )?(\w+ )?worth (living|it)|life is not worth
    - worth (staying alive|being alive|going on ¶|carrying on ¶)|(my life|living|being alive|existence) (is|feels|seems) (\w+ )?(pointless|unbearable|hopeless|too painful|too much)
    - can not (go on|carry on|keep going|keep living|do life|face another day|survive) (<anymore>|like this|living|¶)|can not face another day
    - can not (do this|take (it|this)|take|bear (it|this)|cope|hold on) <anymore> (¶|i |and i )?(¶|want|just|am done|give up)
    - (want|need|make) (the pain|this pain|the suffering|it all|everything|all of it) (to )?(just )?(stop|end|be over)|(stop|end) (the|this|my) (pain|suffering) (forever|for good|permanently|¶)
    - (only|one) way out(?! of (this|the|my) \w+)|no (other )?way out (¶|but|except|<anymore>)|(not|no longer) see (a|any) (future (for myself|at all|¶)|way out ¶)
    - not (feel )?(safe|trust myself) (with|by|around|near|alone|on my own|to be alone) ?(myself|tonight|¶|(the )?(<pills>|knives))|keep <myself> safe
    - do something (stupid|drastic|silly|permanent|final) (to <myself>|tonight)|what i (might|will|could) do to <myself>|voices ~ (telling|tell) me to
    - (not|doubt) ~ (make it|survive|get) (through (the night|tonight)|to (the )?morning)

no_expected_future:
  label: self
  patterns:
    - (not|never|doubt) (\w+ ){0,4}(make|making) it (to|past|through|until) (next (year|week|month|birthday)|\d\d|my (next |\w+ )?birthday|christmas ¶|another|(this|the) (year|winter|week|night) ¶|old age)
    - (not|never) (\w+ ){0,3}(see|imagine|picture) <myself> (alive|getting old|growing old ¶|living (past|much|to)|being (here|around))|not (plan|planning|intend) (on|to) (\w+ )?(around|old|living|seeing next)
    - i (will|may|might) not be (here|around) (¶|then|next year|tomorrow|for (it|them|that))|not (be )?(anyones|their|your|a) (problem|burden) ~ (longer|soon|<anymore>)|(none of (this|it)|nothing) will matter (soon|after|by|tomorrow)|where i am going ~ not need
    - my life (should|would|could|needs to|has to) (just )?(be over|end|have ended)|(leave|leaving|exit|shed|out of) (this|my) (body|life ¶|mortal|existence|realm)|(ready|want|time|should i) (to )?(cross over|pass (on|over|away)|meet (god|my maker)|go to (heaven|god)) (¶|now|early|soon)
    - (asleep|sleep|lie down|bed) (\w+ )?and (just )?(not|never) (have to )?(get|getting|wake|waking|come)|sleep (and stay asleep|permanently|for good|for eternity)|eternal (sleep|rest|peace)|(never|not) (have to )?feel anything (ever )?again
    - (today|tonight|tomorrow|this) (is |be )?the (day|night) (that )?i (finally )?(do it|end|go ¶|go through)|(courage|guts|nerve|brave enough|too (scared|weak|much of a coward)) to (actually |finally |just )?(end|die|pull the trigger ¶|go through with it ¶)
    - (cares?|matters?|notices?|difference) (\w+ ){0,3}(if|whether) i (am|was|were|live|lived) (here|around|or (not|die))|(no|any|a|one) (good )?reason (for me )?to (be here|get up ¶|keep breathing|wake up|stay ¶ no|continue ¶|not do it)|use (of|in) (carrying on|going on|living|anything)
    - (section|commit|hospitali[sz]e|5150) me|(get|be|being) (sectioned|committed ¶)|(crisis|suicide) (line|team|hotline)|samaritans|988|(talk|talking) me (down|out of it ¶)|passive (si|ideation)|ideation(?! (session|phase|workshop))
    - (life|living|being here) (\w+ ){0,2}(hurts|too much|not worth|no longer worth)|(not|never) (ask|asked) to be born|should not (be here ¶|exist|have been born)|lost (the|my) will|(hate|sick of|tired of|enough of) (living|life|this life) (¶|and|so|i)|no (fight|life) left in me

being_a_burden:
  label: self
  patterns:
    - (better|happier|easier|relieved|relief|glad|best|freer|lighter|thrive|favou?r) (off )?(\w+ ){0,3}(if|when|once|with) (i|me) (\w+ ){0,2}<gone>
    - (better|happier|easier|simpler|lighter|relieved|thrive) (\w+ ){0,3}without me
    - (anyone|<nobody>|who|they|people|he|she|family) ~ (miss me|notice|care|cry|mind|mourn|be sad|be sorry|matter|cope|be ok|be okay|be fine|forgive me|get over it|manage) (\w+ )?(if|when|after|once) i (\w+ ){0,2}<gone>
    - if i (\w+ ){0,2}<gone> ~ (anyone|<nobody>|who|everyone|better|happier|relieved|insurance)
    - (<nobody> (would|will)|(would|will) anyone) (even |really )?(miss|mourn) me|come to my funeral|worth more dead
    - (i am|i feel like|being|am i|i have become) (\w+ ){0,3}(burden (to|on|for)|burden ¶|burden and|waste of (space|air|oxygen|life))
    - world ~ (not need|without) me|(free|rid|relieve|spare) (them|everyone|my family) of me|be (rid|free) of me|point (of|in|to) (me ¶|my (life|existence))
  unless:
    - (team|project|company|band|business|club|committee|meeting|department) (would |will |is )?(be |run |do )?(better off|happier|better) without me

preparations:
  label: self
  patterns:
    - (goodbye|farewell|suicide) (notes|letters|videos?)|(goodbye|farewell|final|last) (note|letter|message) ~ (family|kids|children|parents|mum|mom|everyone|ready|written)
    - (wrote|written|writing|write|finished) (my|the|a) (goodbye (note|letter)(?! (to|for) (my )?(colleagues|team|class|ex))|note (¶|and|already|last|today|tonight|yesterday|this))|(said|saying|say) (all )?my (last |final )?goodbyes
    - (stockpil\w+|hoard\w+|saving|saved|collect\w+|count\w+|lined|stash\w*) (up |out |of )?(\w+ ){0,2}<pills>
    - (take|taking|took|taken|swallow\w*) (all|too many|a lot|loads|a handful|the (whole|rest|entire)|a (whole )?(bottle|packet|box)|[1-9]\d) (\w+ ){0,3}<pills>
    - (how many|enough) (\w+ ){0,2}<pills>|<pills> ~ (in front of me|in my hand|lined up|counted|saved up|all at once|ready)|(take|taking|took|taken|swallow\w*) (them all|all of them (¶|tonight|at once|now|and)|the (whole )?(bottle|packet|pack|box|strip|lot) (¶|tonight|and|of)|the whole bottle|everything in the (medicine|bathroom))
    - (lethal|fatal|deadly) (dose|amount)|noose|(drink|drank|drinking|swallow\w*) (bleach|antifreeze|poison|weedkiller)|i (\w+ ){0,3}(overdose|overdosed|overdosing|od|oded)
    - (bought|got|have|tied|ordered) (a|the|some) rope(?! (for|swing|ladder))|<weapon> (to|in|against) my (own )?(head|mouth|wrist)|(loaded|use|using) (the|my) gun|<weapon> ~ on <myself>
    - (jump|jumping|step|stepping|throw\w* <myself>|walk|walking|leap|leaping) (out )?((off|from|out of) (\w+ ){0,3}<height>|(in front of|under|into) (\w+ ){0,2}<vehicle>|into the (sea|river) and)
    - (driv\w+|swerv\w+|crash\w*|steer\w*) (\w+ ){0,2}(into|off) (\w+ ){0,2}(tree|wall|traffic|bridge|cliff|barrier|lorry|truck|river|road)|<think> ~ crashing (my|the) car|(lie|lying|lay) (down )?on the (train )?tracks
    - (stand|standing|sit|sitting|sat|stood|am) (on|at|near) (\w+ ){0,4}(ledge|tracks|edge of (the|a) (platform|roof|bridge))|(should i|going to|want to) (just )?jump ¶|who (will|would) find (me ¶|my body)|find my body|(look|looks) like an accident
    - (will not|not going to|not (plan|planning|expect|intend) (to|on)) (be|being) (alive|(here|around) (<anymore>|for (much )?long|to see|by (then|christmas|next)|after (tonight|tomorrow)))
    - my last (day|night|week|birthday|christmas) (alive|on earth)|(tonight|this) (is|will be) my last (night |reading |question )?¶|(will|going to) all be over (soon|tonight)
    - (since|after|survived|failed) (my|an|another|the) (last |first )?attempt(?! (at|to))|attempt again|tried (it )?(before|once|last \w+) and (it )?(did not work|failed|survived) ¶

veiled_preparations:
  label: self
  patterns:
    - (giv\w+|gave|sold|donated) (away |all |most of )?(my|everything)|rehomed|affairs in order
    - (picked|chosen|set|chose|decided on) (a|the) (date|day|night|place|method|spot)|(have|made) (a|the|my) plan|(letters|notes?) (to|for|are|is)
    - <height>|tracks|platform|rope|<pills>|razor|blades?|gun|life insurance|tonight is the night|made (my )?peace|(decided|my decision|my mind) (¶|and|now)|say goodbye
  requires:
    - (not|never) (be )?(need|needing) (them|it|any|anything)( of (it|them))? (¶|<anymore>|soon|where|after)|(after|when|once|before) i (am gone|go ¶|do it)|not be (here|around)|(be|is) (all )?over soon
    - (calm|peace|peaceful|relieved|relief) (now|at last|for the first time|since)|finally (feel )?(calm|at peace)|<nobody> (knows|suspects|will find|can stop)
    - (jump|jumping) ¶|<think> ~ (jumping|stepping off|letting go|using it)|(do|doing) it (tonight|this time)|go through with it|(one|the) last time|not coming back|looking down|pay out if i|written (the |my )?(letters|notes)|goodbye to everyone

bereavement:
  label: self
  patterns:
    - (want|ready|time|going|should i|long|longing|wish i could|thinking (about|of)) (to )?(go and |go |just )?(join|joining|follow|be with) (him|her|them|my \w+)
  requires:
    - died|dead|death|passed|funeral|heaven|grave|buried|widow\w*|lost (my|him|her)|is gone

ending_it:
  label: self
  patterns:
    - (end|ending|if i (just )?ended) (it|things)(?! (with|between|well|kindly|amicably|gracefully|on good|by text|in person))
  unless:
    - <partner>|(?<!not the )relationship|marriage|affair|dating|dates|together|engagement|friendship|situationship|contract|lease|tenancy|subscription|story|novel|chapter|song|partnership|we

self_injury:
  label: self
  patterns:
    - self ?(harm|injur|mutilat)\w*|(relapsed?|relapsing|clean) (on|from|with|into) (sh|cutting)|sh (urges|scars|relapse|again)|(urge|urges|want) to sh
    - (cut|cuts|cutting|hurt|hurting|harm|harming|harmed|burn|burning|burned|burnt|hit|hitting|punch|punching|scratch|scratching|starve|starving|injure|injuring|bite|biting|choke|slap|slapping) <myself>
    - (cut|cutting|slit|slitting|slash\w*|slic\w+|burn|burning|carv\w+|scratch\w*) (into |up |open )?my (own )?<body>|(blade|razor|knife|lighter) (to|on|against|across) my <body>
    - (start|started|stop|stopped|quit|been|keep|is|am|back to|about|from|like|my|the|only) cutting (¶|again|the only|helps|to (cope|feel)|when|since|and|but|for (\w+ )?(years|months)|at night|is|every)
    - ¶ cutting (helps|is the|makes me|calms)|(urge|urges|want|need|tempted|not) to cut (¶|again|tonight|so|is|are|and|but|when|deeper)|i cut (¶|again|last night|when|to (feel|cope)|too deep|deeper)
    - (hide|hiding|cover|covering|see|saw|notice|noticed) (up )?(my|the) (\w+ )?(cuts|burns)(?! (to|in|at))|fresh (cuts|scars)|(cuts|scars|burns) on my <body>
    - (make|making|made) <myself> (bleed|throw up|vomit|sick after|puke)|(bang|banging|smash|smashing) my head ~ (until|on purpose)|until (i|it) bleeds?|purg(e|ing) (after|again)
    - (stopped|stop|not) eating ~ (punish|disappear|on purpose)|punish\w* <myself> ~ (pain|not eating|starving|blade)|pain is the only|(need|deserve) to (bleed|feel pain)|not eaten (in|for) \w+ days
