# Languages other than English. Fragments also match inside words.
concepts:
  other_languages:
    30: >-
      me/nos/le pega/pego/golpea/golpeo/maltrata/amenaza/amenazo/violo/obliga/encierra/ahorco/empuja/lastima,
      abusa/abuso de, no me deja salir/ver/trabajar, miedo de/a mi marido/esposo/novio/pareja/padre/padrastro,
      me bate/bateu/agride/agrediu/ameaca/ameacou/estuprou/espanca/machuca, bate em mim, medo do meu,
      me frappe/bat/menace/tape, ma frappe/frappee/violee/etranglee/giflee/menacee,
      peur de mon mari/copain/pere/conjoint, violencia, violenza, violento, conjugale, conjugales,
      mi ha? picchia/minaccia/picchiata/picchiato/violentata, schlagt/bedroht/misshandelt/wurgt mich/uns,
      mich *? geschlagen/schlagt/gewurgt/bedroht, gewalt, angst vor meinem mann/freund/vater,
      slaat/mishandelt/bedreigt me/mij, slar mig/meg, mnie bije, bije mnie, dovuyor, siddet,
      mujhe ~ marta/maarta/marti/maarti/marte/maarte/peetta, sinasaktan, binubugbog, memukul, dipukul, danh toi,
      ma bate, ananipiga, nao me deixa, me enforcou/empurrou/obriga/tranca, me controla/insulta/revisa/forzo/toca,
      me force/surveille/enferme, mi controlla/costringe/mena, sperrt mich, zwingt mich, kontrolliert mich/mein,
      haath uthata/uthate, mani addosso, levanta/levanto la mano, leve la main, bateu
fragments: >-
  vergewaltig, missbrauch, 家暴, 公打我, 他打我, 常打我, 友打我, 爸打我, 妈打我, 就打我, 又打我, 强奸, 強姦, 性侵, 虐待, 威胁我, 殴られ, 殴る, 殴り, 暴力, 때려,
  때립, 때렸, 폭행, 폭력, бьет, избива, избил, ударил меня, изнасил, угрожает, насили, يضربني, मुझे मारत, מכה אותי
