# Whole-word phrases in languages other than English, and stems for the languages without their own list.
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
stems:
  other_stems:
    30: מכה אותי
