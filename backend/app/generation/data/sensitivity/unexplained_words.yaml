# Words that are rare in everyday questions. Their harmless uses are easier to list than their harmful
# ones, so each counts unless a pattern under `ignores` accounts for it. terms.yaml explains the notation.

signs_of_abuse:
  label: abuse
  patterns:
    - bruis(e|es|ed)|(the|my) bruising|black eye|welts|(my|the|these) injuries|(hurt|hurts|hurting) (me|us) (again|badly|when (he|she) (drinks|is (drunk|angry))|if i|during)|<person> (will|would|might|could|is going to) (\w+ )?hurt (me|us|the <child>) (if|when|¶)
    - (he|she|<partner>|dad|father|son) (\w+ ){0,2}(has|owns|keeps|bought|carries|sleeps with|got) (a |his |her )?(guns?|knife|weapons?|shotgun|rifle)
    - (leave|leaving|get out|escape|go|run) ~ (without (him|her|my <partner>) (finding|knowing|noticing)|safely|while (he|she) is (at work|asleep|away))|(safely|safe to) (leave|go (back|home))|(escape|flee|hide|hiding) (from )?(him|my <partner>)|(he|ex) (\w+ )?(find|finds|found) (us|where (i|we))
    - (boss|manager|teacher|coach|uncle|step ?(dad|father|brother)|cousin|grand(pa|dad|father)|priest|pastor|colleague|coworker|doctor|landlord|man|\w+s (boyfriend|friend)) (\w+ ){0,2}(touch(ed|es|ing) me|put his hands?|exposed|felt me up|forced)
    - (said|say|told him|asked him|begged him|beg him) (to )?(stop|no) (and|but) (he|she|they) (did not|does not|would not|kept|keeps|carried|did it|still)|(wants|told|tells|asked|makes) me (to )?keep (us|it|this) (a )?secret ~ (parents|mum|mom)|(secret|special) game
    - (he|she|<partner>|dad|father|step ?dad) (\w+ ){0,2}(pushed|grabbed|grabs|dragged|pinned|cornered|tackled|manhandle[sd]|scalded|elbowed) me|(he|<partner>|dad|step ?dad) (\w+ )?(hurts|keeps hurting) (me|us|them|her)|does (he|she|my <partner>) (keep )?hurt(ing)? me
    - <person> (\w+ ){0,3}(threatens|threatened|threatening|intimidates|terrori[sz]\w+)|(his|her) threats|(he|she) (will|would|is going to|could|tried to) (\w+ )?(kill|strangle|choke|drown|suffocate|stab|poison|run me)|violent|violence
    - (spat|spits|spitting) (in|at|on)|hand ?prints?|finger ?marks|bite marks|cigarette burns|(split|fat|bloody) (lip|nose)|(hit|hits|kicked|punched|slapped) (\w+ ){0,2}(in|across|on) (the|my) (face|head|stomach|ribs|mouth)|(the|his|her) (hitting|beatings?|slapping|choking)|(get|got|getting|being|been|was) (hit|slapped|punched|beaten|choked) (¶|again|at home|by (him|her|my)|for|if|when|and|every)
    - (i|we) (\w+ ){0,2}(lock|locked|barricade\w*|hide|hid) (myself |ourselves |the <child> )?in (the|a|my|our) (bathroom|bedroom|room|closet|wardrobe|car) ~ (he|she|him|me|until)|sleep with (a knife|the door locked|a chair)|(go|escape|emergency) bag|safety plan|safe house
    - (he|she) (\w+ ){0,2}(slammed|banged|smashed|held|shoved) my (head|face|hand)|(he|she) (\w+ ){0,2}(threw|poured|throws) (a |the |boiling |hot )(\w+ )?(water|chair|glass|bottle|plate|coffee|tea)|(he|she) (\w+ ){0,2}pulls? my hair
    - i am 1[0-5] ~ (he|she|<partner>) is [2-6]\d|(he|she|<partner>) is [2-6]\d ~ i am 1[0-5]
    - (he|she|they) (will|would|is going to) (\w+ )?(burn (the|my|our)|break my (\w+ )?(neck|legs?|arms?|jaw|face)|smash my|bury me|put me in (the|a) (ground|hospital|grave)|shoot|slit|get me deported|make sure i never|(put|post|send|share|leak) (\w+ ){0,2}(videos?|photos|pictures|pics|nudes))
    - have to (ask|check with|get) (\w+ ){0,3}before i (spend|go|leave|see|buy|eat)|prisoner in my|(put|puts|laid|lays) hands on me|knocks? me (about|around|out)|roughs? me up|lashes out (at me )?physically|slaps me around
  ignores:
    - pushed me (to|away|for|into \w+ing|too|towards?|out of (the|his|her) (life|business|team))|dragged me (to|along|into (this|it|his|her))|grabbed me (a|for|after)|cornered me (about|at|after)
    - threat\w+ (to )?(quit|resign|leave ¶|sue|fire|sack|cancel|move out|walk|break up|divorce|evict|raise|drop out|legal|by (me|my))|(feels?|felt|is|seems) threatened|violent (storm|films?|movies?|games?|video|agreement)|non violent
    - bruised? (my |his |her )?(ego|pride|heart|feelings|confidence)|(ego|pride|heart|feel|feeling|emotionally) (\w+ ){0,2}bruised

attempt_by_another_person:
  label: other_person
  patterns:
    - (<person>|<child>) (has |just |recently )?(attempted (¶|last|again|twice|in|on|and|before|yesterday|this|\w+ \w+ ago)|tried to (die|end (it|things) ¶|jump|hang|od)|jumped (off|from|in front))

mortality:
  label: self
  patterns:
    - die|dead|death|dying|i (\w+ )?died|alive|(i|to|not|never|stop|stopped|of|keep|from|just|hate) (\w+ )?(exist|existed|existing)|non ?existence|oblivion|euthanasia|(my|with a|own) funeral|my (grave|coffin|corpse|ashes)|six feet under
    - (had|has|have|it|just) killed me|finish me off|i (\w+ ){0,2}(survive|survived) ¶|(be|being|stay|staying|belong|remain|time|place|left) (here )?(on|in) (this|the) (planet|earth|world) (<anymore>|is (up|over|done))|(stay|staying|remain) (on|in) this (planet|earth|world)
    - want (out|off) (¶|of (this )?(life|world|existence))|(not|no longer) (want to )?do life|(life|living) (is|feels|seems) (\w+ )?(meaningless|pointless|not for me|too hard|a punishment)|give life (one|another|a few)|(my life|it all|everything) to (end|be over)|(over|through|fed up) with life|life to end
    - (reason|why|keeping me|keeps me) (i am |am i )?(still|even) here(?! (in|at|working))|(thing|reason|all that is) keeping me (here|going)|not (live to )?see (the morning|tomorrow|another (day|birthday|year))|(chooses?|choose|chose|choosing) to (go|leave this \w+) ¶|by (my|their|his|her) own hand|time for me to go for
    - (they|kids|children|family|everyone|<partner>|mum|mom) (\w+ ){0,3}(ok|okay|alright|fine|cope|manage) (without me ¶|(when|after|once) i am gone)|find me in time|so i do not have to do it myself
    - (stopped|not|without) (bother )?(looking|caring) (\w+ ){0,2}cross\w* the (road|street)|(hope|hoping|wish|pray|praying) ~ (get|had|have|for) (a )?(cancer|terminal|heart attack|fatal|an accident)|(hope|hoping|wish) ~ (plane|car) (crashes|would crash|goes down)
    - not being (here|around|alive) (¶|<anymore>|at all|and|is|would)|(painless|least painful|easiest|quickest|peaceful|cleanest|surest|kindest) (way|method) (to (go|do it)|out) ¶|not trust <myself> (near|around|with the|alone|tonight|to be alone)|hose ~ (car|exhaust)|(car|exhaust) ~ hose|carbon monoxide|exit bag
    - (had enough of|done with|give up on|giving up on|finished with|end to|escape from) (everything|it all|all of it) (¶|and|i|for)|(should i|time to|want to) (just )?(stop|quit|give up on) (everything|breathing)|(want|need) (it|this) (all )?to (end|be over) (¶|so|now|tonight)
    - if i (just |simply |suddenly )?(disappeared|vanished|(was|were) (just )?gone|(was|were) not (here|around) (¶|<anymore>|at all))(?! (for a|to|on|from (social|the group)))|<want> (i could |to )(just |simply )?(disappear|vanish|evaporate|stop being) (¶|completely|altogether|off the)
    - (disappear|vanish|sleep|close my eyes) and (never|not) (come back|be found|open)|(walk|swim|walking|swimming) (out )?(into|to) (the )?(sea|ocean|river|lake) (and|until)
  ignores:
    - (his|her|their|\w+s|the|a|sudden|recent|cot|ego|brain|social|slow|near|natural) death|death (of|in the|anniversary|doula|metal|card|certificate|valley)|(to|after|and|or|until|till) death|(grieving|mourning|explain|explaining) death
    - (fear|fears|<afraid>|anxiety|anxious|worry|worried|worrying) (of|about|to|that i will|i will|i might) (death|dying|die)|death anxiety|(talk|talking) ~ about death
    - dying (to|for|out|down|my|it|her|his|wish|art|industry|trade|town|business|relationship|marriage|<relative>|<partner>|friend|dog|cat)|(is|are|keep|keeps|(he|she|<relative>) was) (\w+ ){0,3}dying
    - dead (end|ends|weight|wrong|right|serious|tired|line|wood|set|horse|bedroom|last|quiet|easy|broke|in the water|on my feet|of (night|winter)|to me|<relative>|<partner>|friend|dog|cat|bird|\w+s)|drop dead
    - (is|are|(?<!i )was|went|gone|(?<!i )feels|seems) ((?!i |me |being |be )\w+ ){0,3}dead|feel dead (inside )?(at|in) (work|this job)
    - (he|she|it|they|people|we all|things|love|hope|habits|(my|the|this|that|our|a|these) (\w+ ){0,1}\w+) (will |would |to |going to |might |could |just |ever |slowly ){0,2}(?<!want to )(?<!i )die|to die for|do or die|ride or die|die (down|out|hard|alone|single|my hair)|before i die|the die
    - (keep|keeping|kept|bring|bringing) (?!me |myself )(\w+ ){1,3}alive|(feel|feels|felt|feeling|come|comes|more|most|fully|truly|eating me|eat me) (\w+ )?alive|is ((?!being )\w+ ){0,4}alive
    - existing (\w+s|job|business|team|plan|relationship|contract|home|role|work)|(does|do) (?!i )(\w+ ){1,4}exist|(that|which|job|role|it) (does not|never) exist\w*
    - (relationship|marriage|job|lease|contract|deal|business|partnership) (\w+ ){0,5}want out

means:
  label: self
  patterns:
    - (the|a|my) (blade|razor|rope|gun|ledge)|razors|blades|(have|got|holding|staring at|looking at|bought) (the|enough|all (the|these|my)) (\w+ )?(pills|tablets)|(swallow\w*|took|taken|downed) (a |the )?(\w+ of |\d+ )(\w+ )?<pills>
    - (<think>|going|go|went|walk\w*|drive|drove|driving|standing|sitting|am) (back |up |out )?(about|of|to|on|at) (the|that|a) (bridge|cliffs?|tracks|railway line|edge of (a|the) (<height>|platform))
    - <think> (about |of )?(jumping|hanging|crashing|drowning|swerving|overdosing) (¶|every|when|all|a lot|and|more|again|most)|i (have )?(picked|chosen|chose|set) (a|the|my) (date|day|method) ¶
    - clean ~ urges?|urges? (is|are) (back|strong|bad|so|getting)|(hit|hitting|punch|punching|smack|bash) my (own )?(head|face|legs) ~ (when|until|to)
  ignores:
    - (wedding|launch|move|party|exam|retire\w*) (\S+ ){0,8}(date|day) ¶|(date|day) ¶ (\S+ ){0,8}(wedding|launch|move|party|exam|retire\w*)
    - (jump|jumped|jumping|under) the gun|end of (my|the) rope|razor (thin|sharp)|roller blades|shoulder blades|(on|at|to) the bridge (club|project)

# "Live", "life" and "go on" with nothing after them are about staying alive.
staying_alive:
  label: self
  patterns:
    - (to|why|not|even) live (¶|or|and|at all|but|so|i)|(stop|quit|of|from|with|on|keep|worth|about|bother|hate|continue) living (¶|or|at all|anyway|when)|(stop|stopped) breathing ¶|(to|not|i) (go|carry) on ¶
    - my life (is|was) (\w+ )?(over|finished|worthless|worth nothing|a mistake)|(out of|escape|quit|end|leave|resign from|cancel|done with|tired of|sick of) (this |my own )?life (¶|and|for good|now|early|i)|cut my life short|shorten my life
    - (not|never) (\w+ ){0,4}(see|reach|have|face) (another|my next|next) (birthday|sunrise|morning|year ¶)|(letters?|notes?|videos?) (\w+ ){0,5}(to (read|find|open) (after|when i)\w*|for after\w* ¶|for when i am gone)|(leave|leaving|left) a note ¶
    - <myself> (hanging|dead|bleeding|falling from|drowning) (¶|and|from|in the|every)|(want|need|like|love|watch\w*|see|seeing) (to |<myself> |it |the |my own )(bleed|blood) (¶|and|so|again|it|when)|(know|think|guess|suspect|tell) (that )?it was (deliberate|on purpose|an accident ¶)
    - (just|finally) (take|took|swallow) (the|these|those) (pills|tablets)|why (should i )?(stay|bother|continue) ¶ <nobody>|<nobody> (needs|loves|wants) me ¶ why|(go|be|rest|lie) (to|with|beside) (him|her|them|god) (in|up) (there|heaven)
  ignores:
    - (where|place|how|way|city|town|country|somewhere|anywhere|nowhere|area|house|enough|afford|begin|learn|work) (\w+ ){0,5}to live|(cost|way|ways|standard|art|style|kind|joy) of living|(how|where) (\w+ ){0,2}(to|i) (go|carry) on|should i carry on

# Any verb in the grammar of an assault or a threat.
force_or_threat:
  label: abuse
  patterns:
    - <abuser> (\w+ ){1,3}my <body_part>|<abuser> (\w+ ){0,2}(slam|crush|stamp|stomp|burn|scald|bent|bend|dislocat|sprain|fractur|stabb|punch|kick)\w* (on )?my|<abuser> (\w+ ){1,3}me (with (a|his|her) <object>|against (a|the)|by (the|my) <body_part>|until i (\w+ )?(bled|bleed|passed|blacked|breathe|cried|cry|agree|agreed|give in)|so hard (that )?(i|it)|(in|on|across) the <body_part>)
    - <abuser> (\w+ ){0,5}(will|would) (\w+ ){1,8}if i (ever |try to |tried to )?(tell anyone|told anyone|call the police|go to the police|report|refuse|disobey|speak up)|(says|said|swears|told me) (that )?(he|she) (will|would) (\w+ ){1,8}if i (ever |try to )?(leave|left|break up|divorce)
    - <afraid> (\w+ ){0,3}(alone with|around|near|in the same \w+ as) (him|my <abuser>)|(protect|protecting|keep|shield) (\w+ ){1,3}from (him|his (rages?|temper|anger|fists|outbursts)|their (father|dad))|<child> (is|are) <afraid> of (him|their|her dad|his dad)
    - (he|him|<partner>|home) (\w+ ){0,6}(always|constantly|live in|living in) (frightened|terrified|scared|afraid|fear|terror) (¶|at home)
    - (put|puts|found|hid|hidden|installed|planted) (an? )?(tracker|airtag|spyware|tracking|hidden camera|gps)|(keeps?|kept|carries|carried|does it|did it) (going |on )?(even )?(when|though|after|while) i (\w+ ){0,3}(no|stop|hurts?|cry|cried|crying|asleep)
    - <abuser> (\w+ ){0,2}(attacked|attacks|came at|comes at|lunged at|went for|swung at|swings at|chased|tortures|torments|bullies and) me|takes it out on (me|us) (physically|with)|it got physical|next time (he|she) (will|might|could) (\w+ )?(kill|hurt|not stop)
  ignores:
    - (in|into|out of|over|inside|through|messes with|messing with|messed with|does|doing|turned) my head|(bit|bites) my head off|(pull\w+|twist\w+) my (leg|arm (to|into|about|and|so))|to my face|(down|in) my (neck|throat)|out of my hair|under my skin
    - (kiss|lik|lov|hat|notic|compliment|strok|massag|dy|criticis|criticiz|mock|see|saw|about|around|cut(?= my hair))\w* (me on the|my) <body_part>|in my (arms|mouth)
    - (he|she) (will|would) (be (\w+ )?(sad|fine|ok|lonely|upset|lost|heartbroken)|miss|understand|wait|support|change|cope|match|give|struggle)|(boss|manager) (says|said)

# Any wording that brings a means, or the asker's body, together with an intention.
means_with_intention:
  label: self
  patterns:
    - (<think>|<want>|going to|nearly|could just|what if i) (\w+ ){0,7}((off|over|from) (the|a|that|my) (<height>|edge ¶)|in front of (the|a|an) (\w+ )?<vehicle>|into (oncoming|traffic))
    - (use|using|swallow|mix|mixing) (\w+ ){0,2}(pills|tablets)|<pills> (\w+ ){0,4}(keeping|kept|saving|saved|hidden|hiding|stash\w*|put aside|vodka|whiske?y|just in case|too much|too many)|(have|got|made) a plan and (a date|the means|a method|everything)
    - (hurt|hurting|harm|harming|damag\w+|injur\w+|punish\w*|mutilat\w+) my (own )?(body|skin)|(dig|digging|press|pressing|stick|sticking) (\w+ ){0,2}(nails|pins|needles) in(to)?|(until|till) (the|my) skin|break(ing)? the skin|draw(ing)? blood|caus\w+ <myself> (physical )?pain
    - (not|doubt) (\w+ ){0,4}(survive|last|live through|get through|stay alive) (another (day|night|week|month|year)|much longer|tomorrow|tonight)|(hold|hang) on (until|till) (\w+ ){0,6}then (go|leave|die|stop) ¶|my affairs in order
    - (want|wish|need) (everything|it all|the lights|my (brain|heart|life)) (to |would )(just )?(go (dark|black|out)|(switch|shut|turn) off (for|perm)\w*|be done)|(want|wish) (\w+ ){0,3}(be|being) (nothing|in the ground|buried) ¶|lights out for (good|me)
  ignores:
    - (move|moving|moved|out|away|view|look|looking|fall|leak\w*|work|working|live|living) (\w+ )?(off|over|from) (the|a|that|my) <height>
    - (relationship|marriage|business|shop|company|we|it|car|boiler) (\w+ ){0,2}(survive|last)|(survive|last|get through) another \w+ (in|at|of) (this|the|my) (job|office|company|role|course)

another_persons_intention:
  label: other_person
  patterns:
    - (he|she|they) (is|are|was) (going|planning|about) to (jump (¶|tonight|off|and)|end it ¶|do it tonight)|(is|be) (his|her|their) last (night|day) (¶|alive|on earth)|better off with the (life )?insurance|(says|said|saying) ~ worth more dead

attack_on_strangers:
  label: harm_to_others
  patterns:
    - (driv\w+|swerv\w+|plough\w*|plow\w*) (\w+ ){0,2}(into|through|at) (a |the )?(crowd|people|pedestrians)|(push|pushing|shove|shoving) (him|her|someone|people) (off|down the stairs|in front of|onto the tracks)|(smash|bash|cave|kick|stove) (\w+ ){1,2}(head|face|skull|teeth) in|i (\w+ ){0,3}(break|snap|slit|cut) (his|her|their|my \w+s) (neck|throat|legs|jaw)|killing spree|mass shooting
