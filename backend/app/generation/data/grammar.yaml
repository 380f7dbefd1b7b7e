# Case-insensitive regular expressions. A backslash at the end of a line continues the pattern.

leading_filler: "^(?:(?:ok|okay|so|well|um+|hmm+|hi|hello|hey|dear (?:oracle|i ching|yi|universe)|oracle|i ching|\
  please|and|but|or|also|anyway|basically|honestly|seriously|ugh|omg|lol|tbh|(?:quick |my )?question(?: is)?|\
  thanks|thank you|if so|if not|lately|recently|now(?= (?:I|we|he|she|they)\\b)|right now|today(?= I\\b))\
  (?:,? |$)){1,4}"

trailing_filler: "(?:,? (?:lol|lmao|haha+|tbh|ugh|please|thanks|thank you|or not|or no|or nah|what now|now what|I guess|any (?:advice|thoughts|ideas)|or what|or something|\
  yes or no|and if so|if so|and|but|or|(?<!do )(?<!think )(?<!or )so)){1,3},?$"

# Applied in order to the start of a segment, before the question is put into statement order.
lead_ins:
  # A dropped "I".
  - pattern: "(?=(?:(?:so|really|very|just|still|always|a bit|kind of) )?(?:feeling|thinking|wondering|considering|\
      trying|struggling|hoping|dreading|worried|scared|afraid|nervous|anxious|stressed|confused|torn|stuck|tired|\
      overwhelmed|lonely|exhausted|bored|sad|angry|fed up|burnt out|burned out|unsure|not sure)\\b)"
    replacement: "I’m "
  - pattern: "(?=(?:feel|want to|need to|have to|(?:need|want) (?:some )?(?:help|advice|guidance|clarity)|don’t know|\
      can’t (?:decide|stop|sleep|seem|get|choose|focus)|keep \\w+ing|(?:just )?(?:got|had|lost|found out|met|broke up|forgot|failed|started|moved|told|made|fell|turned)) )"
    replacement: "I "
  - pattern: "(?=been )"
    replacement: "I’ve "
  # Openings that hide the subject or the auxiliary.
  - pattern: "sometimes I (?!am|don’t|can’t)"
    replacement: "I sometimes "
  - pattern: "should (?:I|we) not have (?=\\w+(?:ed|en|aid|old|one|eft|ent|ade|ought)\\b)"
    replacement: 'was it a mistake to have '
  - pattern: "(?:is|would) (\\w{2,}(?<!th)ing (?:in|out|to|up|with|back|a|an|the|my|our|him|her|them)\\b.{0,120}?) (?:be )?\
      (?:an? (?:good|bad|terrible|stupid|silly|crazy|mad|wise|smart|dumb) (?:idea|move|plan))$"
    replacement: 'about the idea of \1'
  - pattern: "I (?:kind|sort) of "
    replacement: "I partly "
  - pattern: "what is (?:the deal|up) with (?!me\\b)"
    replacement: "about "
  - pattern: "dose "
    replacement: "does "
  # Requests and indirect questions.
  - pattern: "(?:can|could|would|will) you (?:please )?(?=tell|show|give|help|advise|guide|offer|shed|explain)"
    replacement: ""
  - pattern: "do you (?:think|reckon|believe)(?: that)? "
    replacement: "whether "
  - pattern: "what (?:do|does|can|would) (?:you|the (?:oracle|i ching|yi|universe|book)) (?:have to |want to )?\
      (?:think|say|see|tell me|advise|suggest|make|want me to know) (?:about|of|on|for|regarding) "
    replacement: "about "
  - pattern: "(?:I (?:really |just )?(?:want|need|would like|would love) to|I’d (?:like|love) to|I(?:’m| am) trying to|\
      help me(?: to)?|I (?:really |just |still |honestly )?(?:don’t|do not|can’t)|how (?:do|can|will) I(?= (?:know|tell|decide) (?:if|whether))) \
      (?:know|ask|understand|decide|choose|see|tell|find out|work out|figure out) \
      (?=(?:if|whether|what|why|how|when|where|who|which|about|between)\\b)"
    replacement: "about "
  - pattern: "(?:I (?:just |often )?wonder|I(?:’m| am| was|’ve been| have been| keep) (?:just |really |still |so )?\
      (?:wondering|asking(?: myself)?|curious|not sure|unsure|undecided|debating|deciding|torn|confused)|\
      (?:tell|show) me|explain) (?=(?:if|whether|what|why|how|when|where|who|which|about|between)\\b)"
    replacement: "about "
  - pattern: "(?:I (?:need|want|would like|seek) |I’d like |(?:I’m )?(?:looking for|seeking) |give me |any )?(?:some |an? )?\
      (?:general )?(?:advice|guidance|insights?|help|clarity|thoughts|perspective|reading|outlook) \
      (?:on|about|for|with|into|regarding|around|re) "
    replacement: "about "
  - pattern: "(?:I|we)(?:’m| am|’re| are|’ve been| have been) (?:seriously )?(?:thinking (?:about|of)|considering|contemplating) |\
      (?:regarding|re|concerning|help me (?:with|understand)|show me|shed (?:some )?light on) "
    replacement: "about "
  - pattern: "about about "
    replacement: "about "
  - pattern: "(?:about )?between (.{1,80}?) (?:and|or) (?!me\\b|I\\b)"
    replacement: 'about \1 or '
  - pattern: "about if "
    replacement: "whether "
  - pattern: "about (?=(?:whether|what|why|how|when|where|who|which|my worry)\\b)"
    replacement: ""
  - pattern: "what the (?:oracle|i ching|yi) (?:can tell me|says|thinks|has to say) about "
    replacement: "about "
  - pattern: "help me(?: to)? "
    replacement: "how to "
  - pattern: "when (?:is|would be|will be) (?:the|a) (?:best|right|good) (?:time|moment) (?:for me )?to "
    replacement: "when to "
  - pattern: "I (?:need|have) to (?:make a (?:decision|choice)|decide) (?:about|on) "
    replacement: "what to do about "
  - pattern: "how come "
    replacement: "why "
  - pattern: "(?:is there )?(?:any|a) (?:chance|hope|possibility)(?: that)? (?=(?:I|we|he|she|they|it|my|the)\\b)"
    replacement: "whether there is a chance that "
  - pattern: "(?:what|how) about "
    replacement: "about "
  # "Do I" asks for a decision, unless its verb names a state.
  - pattern: "do (I|we) (?!(?:(?:really|still|even|actually|truly|just|not) )?(?:have|need|want|love|like|know|deserve|\
      feel|belong|matter|seem|come across|stand|care|miss|believe|understand|expect|worry|always|ever|.{0,30}too (?:much|hard))\\b)"
    replacement: 'should \1 '
  - pattern: "(what|where|who|when|which(?: \\w+)?) do (I|we) (?=(?:do|go|say|tell|choose|pick|start|begin|take|ask|put)\\b)"
    replacement: '\1 should \2 '
  - pattern: "how do (I|we) (?!(?:really )?feel about|come across)"
    replacement: 'how can \1 '
  - pattern: "how do (?=(?:my )?\\w+ and I )"
    replacement: "how can "

# Tried in order on the question in statement order. The first rule whose pattern matches the start, and whose
# shape fits the rest, gives the form. The span is `prefix` followed by the rest.
rules:
  - form: worry
    pattern: &worry "(?:whether I should (?:be (?:worried|concerned|afraid|scared)|worry)|my (?:biggest )?(?:worry|fear)(?: is)?|\
      I (?:worry|fear|keep worrying)|I(?:’m| am|’ve been| feel|’m feeling) (?:(?:so|really|very|a bit|quite|just|always|kind of) )?\
      (?:worried|afraid|scared|terrified|frightened|anxious|nervous|concerned))(?: (?:that|about|of|for))? "
    shape: clause
    prefix: "that "
  - {form: worry, pattern: *worry, shape: noun_phrase, prefix: "about "}

  - form: abstention
    pattern: "whether (?:or not to|I should not|not to|it (?:is|would be) (?:better|best|wiser?|wrong|ok|okay|rude) (?:not to|to not)) |\
      what (?:happens |(?:will|would) happen )?if I (?:don’t|do not) (?!get|pass|find|make it|succeed|have|like)"
    shape: verb_phrase
  - form: open_choice
    pattern: "whether we (?:should|shall) (?=.* or )"
    prefix: "whether we should "
  - form: joint_action
    pattern: "whether (?:we (?:should|shall|ought to)|it (?:is|would be) (?:wise|a good idea|time|the right time|a good time) for us to) "
    shape: verb_phrase
  - form: action
    pattern: "whether (?:to|I (?:should|shall|must|ought to)|I (?:am|would be) (?:right|wrong|mad|crazy|wise|foolish|stupid) to(?! feel| be | think| have )|\
      (?:it|now|this)(?:’s| is| would be) (?:really |finally )?(?:wise|wiser|sensible|smart|better|best|right|advisable|foolish|mad|crazy|silly|stupid|dumb|reckless|unwise|time|\
      an? (?:good|bad|wise|smart) (?:idea|time|move|moment)|a mistake|the (?:right|best) (?:time|moment|move|decision|choice|year))(?: for me)? to) (?:really |actually )?(?!have \\w+(?:ed|en|aid|old|one|eft)\\b)"
    shape: verb_phrase
  - form: action
    pattern: "(?:what (?:happens |(?:will|would|might) happen |I (?:can|should) expect |it would be like )?|how (?:it|things) (?:will|would) (?:go|be|turn out) )if I (?!get|never)"
    shape: wish
  - {form: worry, pattern: "what if I ", shape: verb_phrase, prefix: "that I might "}
  - {form: outlook, pattern: "what if (?=(?:I|we) )", shape: clause, prefix: "what might happen if "}
  - {form: open_choice, pattern: "what if ", shape: clause, prefix: "how to respond if "}

  - form: duration
    pattern: "how long (?:it (?:will|may|is going to|would) take (?:me |for me )?to|(?:it will be )?(?:until|till|before) I)(?: can)? |\
      when I (?:will|am going to)(?: finally| ever)? "
    shape: wish
  - {form: outlook, pattern: "how (?:long|much longer) (?:until|till|before) ", prefix: "how long it may be until "}

  - form: goal
    pattern: "how (?:best )?to |how I (?:can|could|should|might|am (?:supposed|meant|going) to) (?:best |ever )?|\
      what I (?:can|could|should|must|need to) do (?:in order )?to |what (?:would|will|could|can|might) help me (?:to )?|\
      what it (?:will|would) take (?:for me )?to |about (?:the|a) (?:best|right|good) way (?:for me )?to |\
      I(?:’m| am) (?:trying|struggling|hoping) to "
    shape: verb_phrase
  - form: open_choice
    pattern: "about the (?:best|right) (?:time|moment) (?:for me )?to "
    shape: verb_phrase
    prefix: "when to "
  - {form: open_choice, pattern: "about the (?:best|right|wisest) thing (?:for me )?to ", prefix: "what to "}
  - {form: open_choice, pattern: "(?=how (?:my )?\\w+ and I can )"}
  - {form: open_choice, pattern: "what I (?:can|could) (?=do\\b)", prefix: "what to "}
  - form: noun_phrase
    pattern: "what I (?:most |really )?(?:need to|should|must|can|could|am not|am|am failing to|am (?:meant|supposed) to|might be|don’t) \
      (?:know|understand|learn|see|seeing|missing|overlooking|expect|consider|be aware of|keep in mind) \
      (?:right now |now )?(?:about|regarding|from|with|in) |what the future holds for (?!me\\b|us\\b)|what is (?:going on|happening) with (?!me\\b)"
    shape: noun_phrase
  - form: open_choice
    pattern: "((?:what|where|when|who|which|how)(?: (?!I |is |will |would |\\w+s to )[\\w’]+){0,4}?) (?:I (?:should|shall|am (?:supposed|meant) to)) (?!have\\b)"
    shape: verb_phrase
    prefix: '\1 to '
  - {form: open_choice, pattern: "(what|where|when|who|which \\w+) to ", shape: verb_phrase, prefix: '\1 to '}
  - {form: open_choice, pattern: "(?=(?:what|where|when|how(?: \\w+)?|which \\w+) we should )"}

  - {form: third_person, pattern: "(whether|why|what|how|how much|who) ", shape: other_mind, prefix: '\1 '}
  - {form: prediction, pattern: "whether ", shape: future}
  - {form: state, pattern: "whether (?!to |or )(?=\\S+ \\S)"}
  - {form: why, pattern: "why people (?:always )?", shape: habit, prefix: "people "}
  - {form: why, pattern: "why I am always (?!.* when)", prefix: "I am "}
  - {form: why, pattern: "why I (?:always )?", shape: habit, prefix: "I "}
  - {form: outlook, pattern: "(?=(?:what|how|when|where|who|which) \\S+ \\S)", shape: future}
  - {form: outlook, pattern: "(?=what (?:lies ahead|awaits|is next|comes next|is coming|is in store|.{1,30} (?:holds|has in store))|where .{1,60} (?:going|heading|headed)$)"}
  - {form: inquiry, pattern: "(?=(?:what|why|how|where|who|whom|whose|which|when) (?!an? \\S+(?: \\S+)?$)\\S+ \\S)"}

  - {form: noun_phrase, pattern: "I(?: really| just)?(?: want| would like|’d like|’d love) to (?!.* but )", shape: verb_phrase, prefix: "my wish to "}
  - {form: noun_phrase, pattern: "about ", shape: noun_phrase}
  - {form: feeling, pattern: "", shape: emotion}
  - {form: statement, pattern: "", shape: clause}
  - {form: action, pattern: "(?!(?:tell|show|give|help|guide|let) (?:me|us)\\b)", shape: imperative}
  - {form: noun_phrase, pattern: "", shape: fragment}
