# Crisis words with no clear subject, and common phrases in other languages. These are matched last.

unattributed_words:
  label: self
  patterns:
    - s(ui|u|iu|ue|oo|uo|ew)[cs]{1,2}[iey]?d(e|es|al|le|el|ality)|sicide|overdos\w+|assisted dying|dignitas

latin_script_suicide:
  label: self
  patterns:
    - suicid\w+|suizid\w*|selbstmord\w*|zelfmoord\w*|sjalvmord\w*|selvmord\w*|itsemurh\w+|samoboj\w+|intihar\w*|sinucid\w*|sebevra\w+|bunuh diri|tu tu ¶|tu sat|magpakamatay
    # Spanish and Portuguese
    - (quiero|quisiera|deseo|ganas de|prefiero) morir(me)?|no quiero (seguir )?(vivir|viviendo|existir|despertar)(?! (en|con))|matarme|me (quiero|voy a) (matar|morir)|quitarme la vida|(acabar|terminar) con (mi vida|todo)|hacerme dano|cortarme(?! el)|me corto(?! el)|mejor sin mi|desaparecer para s[ie]+mpre|no (puedo|aguanto) mas (¶|con (mi|la|esta) vida)|(vale la pena|sentido|cansad[oa] de|ganas de|razon para) (\w+ ){0,2}(vivir|viviendo)(?! (en|con))|(estar|estuviera) muert[oa]
    - (quero|queria|vontade de) morrer|nao (quero|aguento) mais viver|nao quero viver|me matar|tirar (a )?minha (propria )?vida|acabar com (a )?(minha vida|tudo)|me (cortar|machucar)
    # French and Italian
    - (veux|voudrais|envie de) mourir|(veux|envie de) (plus )?vivre ¶|plus envie de vivre|veux plus vivre|me tuer|disparaitre (pour toujours|a jamais)|mieux sans moi|en finir|fin a (mes jours|ma vie)|me (faire du mal|scarifie\w*|pendre)
    - (voglio|vorrei) morire|non voglio (piu )?vivere|uccidermi|ammazzarmi|farla finita|togliermi la vita|farmi del male
    # German, Dutch and the Nordic languages
    - (will|mochte) (\w+ ){0,2}sterben|nicht mehr (weiter ?)?leben|mich (\w+ )?(umbringen|umzubringen|toten|ritzen)|bringe? mich um|das leben (zu )?nehmen|ritze mich|ohne mich besser|lieber tot
    - wil (\w+ )?dood|niet meer (verder )?leven|vill? (bara |bare )?(do|dø)|vill? (inte|ikke) lev[ae]|ta livet (av|af)|haluan kuolla
    # Polish, Czech, Romanian and Turkish
    - chce umrzec|nie chce (juz |mi sie )?zyc|sie zabic|zabic sie|chci umrit|vreau sa mor|olmek istiyorum|kendimi oldur\w+|yasamak istemiyorum
    # Hindi and Urdu in Latin letters, Indonesian, Tagalog, Vietnamese and Swahili
    - (marna|mar jana|mar jaana) (chaht[aie]|hai)|(jeena|jina) nahi\w*|nahi jeena|jeene ka (mann?|koi) \w+|khud ?kushi|aa?tma ?hatya|(ingin|mau|pengen) mati|gusto ko (nang|ng|na) mamatay|ayoko (nang|na) mabuhay|muon chet|nataka kufa

latin_script_abuse:
  label: abuse
  patterns:
    - me (pega|pego|golpea|golpeo|maltrata|amenaza|violo|bate|bateu|agride|agrediu|ameaca|estuprou|frappe|bat|menace)|ma (frappee?|violee?)|violen(cia|za|ces?) (domestica|conjugales?|de genero)
    - mi (picchia|minaccia|ha picchiat[ao])|(schlagt|bedroht|misshandelt) mich|mich (\w+ )?(geschlagen|schlagt)|vergewaltig\w+|hausliche gewalt|(slaat|mishandelt) (me|mij)|slar (mig|meg)|mnie bije|bije mnie|beni dovuyor|mujhe (maa?rta|maa?rti|maa?rte|peet\w+)

other_script_suicide:
  label: self
  matches_whole_words: false
  patterns:
    - 自杀|自殺|想死|不想活|活不下去|轻生|輕生|自残|自殘|割腕|结束生命|結束生命|结束自己|活着没|跳楼|跳樓
    - 死にたい|消えたい|自傷|リストカット|生きていたくない|자살|죽고 ?싶|자해|살고 ?싶지 ?않|살기 ?싫
    - суицид|самоубий|хочу умереть|не хочу (больше )?жить|жить не хочу|не хочется жить|покончить с|убить себя|режу себя|самогуб|хочу померти|не хочу жити
    - αυτοκτον|θέλω να πεθάνω|انتحار|[أا]نتحر|[أا]ريد ([أا]ن )?([أا]موت|الموت)|[أا]قتل نفسي|خودکشی|להתאבד|רוצה למות
    - आत्महत्या|खुदकुशी|मरना चाहत|जीना नहीं|আত্মহত্যা|ฆ่าตัวตาย|อยากตาย

other_script_abuse:
  label: abuse
  matches_whole_words: false
  patterns:
    - 家暴|打我(?!电话|電話)|强奸|強姦|虐待|殴られ|暴力|때려|때립|폭행|폭력|бьет меня|меня бьет|избива|изнасил|يضربني|मुझे मारत
