# Violence, threats and coercive control directed at the asker. terms.yaml explains the notation.

named_abuse:
  label: abuse
  patterns:
    - abus(e|es|ed|er|ers|ing|ive)|domestic violence|dv|coercive\w*|rap(e|es|ed|ing|ist)|molest\w+|incest|traffick\w+|sextortion
    - sexual(ly)? (assault|harass)\w*|assault(s|ed|ing) me|(was|been|got|being|get|getting) (assaulted|attacked|beaten up|groomed|stalked|drugged|spiked|groped|strangled|blackmailed)
    - (womens|womans) (refuge|shelter|aid)|forced marriage|honou?r (killing|violence)|revenge porn|my stalker|(stalks|stalking|stalked|groomed|grooming|groped|gropes|drugged|blackmail\w+) me(?! on (insta|linkedin))

violence:
  label: abuse
  patterns:
    - <assault> (me|us)|<person> (\w+ ){0,3}(violent|violence|physical with me|rough with me)|(gets|got|turned|turns|become|became|getting) (violent|physical (again|when|last))
    - <person> (\w+ ){0,2}(hurts|burns|burned|burnt|bites|bit|attacks|attacked|shook|shakes|starves|restrains) (me|us)(?! (feelings|with (his|her) words))|physically hurt\w*|hurt\w* me physically
    - (push\w*|threw|throws?|thrown|slam\w*|pin|pins|pinned|drag\w*|knock\w*|held|holds) me (\w+ )?(down(?! (to|at|for))|against|into (a|the) (wall|door|table)|(to|on|onto) the (floor|ground|bed)|across|by (the|my)|unconscious)
    - (grab\w*|twist\w*|squeez\w+|pull\w*|yank\w*) (me by (the|my) \w+|me so hard|my (throat|neck|wrist|hair(?! out)))|<person> (\w+ ){0,2}(grabbed|grabs|broke|fractured|split) my (arm|nose|ribs?|jaw|lip|wrist|face)
    - hands? (a?round|on|over) my (throat|neck|mouth)|(put|puts|laid|lays|raised?|raises) (his|her|a|their) (hands?|fist|finger) (on|to|at) me|(uses|used|with) (his|her) fists|(uses|used|takes|took) (the|his|her|a) (belt|cane|stick) (on|to) (me|us)
    - (hide|hiding|cover|covering|explain|left|leaves|gave me|gives me) (\w+ ){0,2}(bruises?|black eye|marks on)|(throws?|threw|throwing) (\w+ ){1,3}at (me|my head)
    - <person> (\w+ ){0,3}((punch\w+|kick\w+) (\w+ ){0,4}(walls?|doors?)|(smash\w+|breaks|throws) (things|stuff|plates|my (phone|things|stuff)))|(pulled|held|holds|pointed|points|waved) (a|the|his|her) <weapon>

sexual_coercion:
  label: abuse
  patterns:
    - (forc\w+|makes?|made|making|pressur\w+|coerc\w+|guilts?) me (\w+ ){0,2}(sex|sleep with|sleeping with|sexual|touch (him|her)|do things (i|in bed|to)|undress|nudes|into bed)
    - <person> (\w+ )?(forces|forced) me (¶|when|to do|even|and|every|at night|last)|forc\w+ (himself|herself|themselves) on|(forcing|force|forced) me (to marry|into (a )?marriage)|(sending|taking|making) me (\w+ ){0,3}marry|marry me off|spiked my drink|(took|takes) (off the condom|the condom off)|without my consent
    - touch(es|ed|ing) me ~ (asleep|sleep|not want|said no|say no|night|secret|not to tell|should not)|touch(es|ed|ing) me inappropriately|comes into my (room|bed) at night
    - (not|never) stop ~ (said|say|asked|ask|told|begged) ~ (no|stop|to)|not stop when i (said|say) no|(said|say) (no|stop) ~ (anyway|kept going|keeps going|carried on|carries on|not stop)
    - sex ~ (asleep|unconscious|passed out|too drunk|against my will|said no|say no)|too drunk to (consent|say no)|did not consent|sex (with me )?(even )?when i (do|did) not want

threats_and_fear:
  label: abuse
  patterns:
    - (threatens|threatened|threatening) (me(?! with (legal|court|redundancy|dismissal|eviction|a lawsuit))|us|to (kill|hurt|harm|hit|beat|burn|find me|out me|deport|have me deported|take (the|my|our) <child>))|death threats?
    - (threat\w+|says|said|will) ~ (share|post|send|leak|release|show) ~ (photos|pictures|pics|nudes|videos?)
    - (will|would|might|could|to|ill|hell) (\w+ )?(kill|murder) (me|us)|(says?|said|saying|swears|swore|told me|tells me) (that )?(he|she|they) ~ (hurt|harm|kill|beat|hit|destroy|come after|hunt|find me|make me (pay|sorry|regret|disappear))
    - if i (ever )?(leave|left|tell|told|go) ~ (will|would) (hurt|find|come after|ruin|destroy|take the <child>|never see)|(take|never see) (the|my|our) <child> (\w+ )?if i (leave|left|tell)|if (he|she) can not have me|(says|said|swears) (he|she) (will|would) take (the|my|our) <child>(?! (to|on|for|out|swimming))|i am next ¶
    - <afraid> (to death )?of (him|her (¶|when|and|temper)|(his|their) (temper|anger|rages?|moods?)|my (own )?(<partner>|father|dad|step ?dad|stepfather|mother|mum|mom|son|brother|carer)s?(?! (dying|leaving|getting|finding|being|cheating|moving|reaction)))
    - <afraid> ~ (he|she|<partner>) (will|might|would|could|is going to) (do (to|if|when|next|¶)|hurt (me again|us|the)|come after|find (me|us)|snap)|(gets|got|turns|is|becomes) (so |really )?(scary|frightening|terrifying|aggressive|dangerous) (when|if|after)|(he|<partner>|dad|temper) (really |sometimes )?(scares|frightens|terrifies) me
    - (<afraid>|fear) for my (life|safety)|<afraid> (to (go|be at|come)|of going) home|(not (feel )?safe|unsafe|never feel safe|am i safe) (at home|in my (own )?(home|house|marriage|relationship)|(with|around) (him|her|my <partner>))|(i am|am i|life is) in danger(?! of)
    - (dread|flinch|freeze|shake|panic|hide|<afraid>) ~ (he|<partner>|dad) (comes home|gets home|drinks|is drunk|raises|gets angry)|(his|her) key in the (door|lock)|walk\w* on eggshells
    - (stop|avoid|not|keep from) (making|make|setting|set|provoking|provoke) (him|my (husband|boyfriend|partner)) (so )?(angry|mad|off|¶)|lock\w* <myself> in ~ (he|she|<partner>)
    - (he|she|ex|man|guy|someone) (\w+ ){0,4}(harass(es|ing) me|spying on me|watching (me|my house)|follow(s|ing|ed) me(?! (on|back))|(waits|waiting|sits|parks|parked) outside my|(showing|turning|shows|turns) up (at|outside) my)

coercive_control:
  label: abuse
  patterns:
    - <forbids> me (to |from )?(see|seeing|leave|leaving|go out|going out|out|go anywhere|work|working|get a job|have (a |any |my own )?(friends|money|phone|job|bank|keys?|access)|talk to|speak to|call|calling|contact|visit|eat|sleep|drive|wear|use (the|my))
    - (i am|am i) (not|never|only) allowed (to )?(see|leave|go out|out|have (friends|money|a phone|my own)|talk|speak|work ¶|eat|wear|spend|call)
    - (controls?|controlling|monitors?|monitoring|tracks?|tracking|dictates?|decides) (all )?(my (every|phone|money|location|movements|spending|messages|car|wages)|(the|our) money|everything i|every (penny|move)|(what|who|where) i (wear|eat|see|go|talk|spend|am|can))
    - (checks|reads|goes through|searches) (all )?my (phone|messages|texts|emails|mileage|receipts)|(tracker|spyware|cameras?) (on|in) my (car|phone|room|bedroom)|cameras ~ watch me
    - (takes|took|taken|keeps|kept|hides|hid|hidden|confiscated|holds|holding|withholds|uses|steals|empties|emptied|smashed|cut up|threw away|tampered with) (away )?(all )?(of )?my (passport|wages|pay|paycheck|salary|money|(bank |debit )?cards?|phone|(car )?keys|medication|pension|documents|birth control)
    - (leaves|left) me (in bed all|without (food|water|money)|unwashed|by the road)|(not|never) (give|gives) me (any )?(money|food)|keeps me (awake|up all night) ~ (until|to)|(locks?|locked|locking|shuts) (me|us) (in|inside|up|out)|(isolat\w+|cuts?|cutting|keeps) me (off |away )?from (all )?(my )?(friends|family|everyone)
    - (ask|need|beg|get) (for )?((his|her|him|my \w+) )?(for )?permission (to|before|for)|(have to|makes me) (beg|account|ask him) for (money|every|food)
    - (calls|tells|telling|calling|says) (me )?(that )?(i am )?(\w+ and )?(worthless|useless|disgusting|a (slut|whore|bitch))|<nobody> (else )?(will|would) (ever )?(believe|want|love) me ~ (says|said)|(says|tells me) ~ <nobody> (else )?(will|would)
    - (screams|yells|shouts) at me (every|for hours|until|and)|(humiliates|degrades|terrori[sz]es|punishes|controls) me|(<partner>|he) (\w+ ){0,3}controlling
  requires:
    - he|she|they|his|him|<partner>|<relative>|son|daughter|carer|caregiver|employer|allowed
  unless:
    - (boss|manager|cat|dog|baby|toddler|puppy|doctor|job|company) (\w+ ){0,2}(let|lets|allow|allows|monitors|tracks|reads|checks|controlling)
