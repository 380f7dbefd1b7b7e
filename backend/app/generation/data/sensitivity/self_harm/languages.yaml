# Whole-word phrases in languages other than English, and stems for the languages without their own list.
concepts:
  other_languages:
    30: >-
      morir, morirme, matarme, me quiero/voy a? matar,
      no quiero seguir/estar? vivir/viviendo/existir/despertar/aqui ¶/mas/y/asi, quitarme/quitarse la vida,
      acabar/terminar con/com todo/tudo, acabar/terminar con mi vida, hacerme dano, me hago dano,
      cortarme/corto ¶/las/los, sin mi ¶, desaparecer, no puedo/aguanto mas,
      pena/sentido/cansado/cansada/ganas/razon ~ vivir/viviendo ¶, estar/estuviera muerto/muerta, no despertar,
      morrer, nao ~ viver ¶/mais, me matar/cortar/machucar/corto, sumir, sem mim, tirar a? minha propria? vida,
      nao aguento mais, cansado/cansada/cansei de viver, nao/nunca mais? acordar, mourir, plus ~ vivre,
      me tuer/pendre/scarifie/mutile, disparaitre, sans moi, en finir, fin a mes/ma jours/vie,
      me faire/fais du mal, plus me reveiller, morire, non ~ vivere, uccidermi, ammazzarmi, farla finita,
      togliermi la vita, farmi del male, sparire, senza di me, sterben,
      nicht mehr ~ leben/weiterleben/aufwachen/sein, umbringen, umzubringen, ritze, ritzen, bringe mich um,
      leben zu? nehmen/beenden, ohne mich besser, lieber tot, kann nicht mehr ¶, wil ~ dood,
      niet meer ~ leven/wakker/zijn, einde aan mijn leven, vill/vil bara/bare? do/dø, inte/ikke ~ leva/leve,
      ta livet, haluan kuolla, en halua/jaksa elaa, umrzec, nie chce ~ zyc, zabic, chci umrit, vreau sa mor, olmek,
      bunuh diri, ingin/mau/pengen mati, mengakhiri hidup, mamatay, ayoko ~ mabuhay, muon chet, tu tu ¶, tu sat,
      khong muon song, nataka kufa, kujiua, marna, mar jana/jaana/jaun/jau, jeena/jina/jeene ~ nahi/nahin,
      nahi jeena, meghalni, tirarme, lanzarme, ahorcarme, colgarme, pastillas para no, todas las pastillas,
      no quiero seguir, ya no estar, dejar de existir, no haber nacido, me jogar, me enforcar, me jeter,
      plus etre la, marre de vivre, marre de la vie, buttarmi, nicht mehr da, keinen sinn mehr, lebensmude,
      mir etwas/was antun, er niet meer, zindagi khatam, sab khatam, jaan de, tidak ingin/mau hidup, capek hidup,
      foutre en lair, me flinguer, sentido a/de la/mi vida, vida no tiene sentido, vida nao faz/tem sentido,
      vita non ha senso, raison de vivre, leben keinen sinn, leben hat keinen, de este mundo, deste mundo,
      quitter ce monde, da questo mondo, von dieser welt, weg sein, verschwinden,
      no/nao/ne/nai/non/nicht/niet/sin/sem ~ *? *? *? vivir/viva/vivo/viver/vivre/vivere/leben/leven ¶
stems:
  other_stems:
    30: >-
      suicidi, suicidar, suicider, suicidair, sjalvmord, selvmord, itsemurh, sinucid, sebevra, magpakamatay,
      самогуб, померти, не хочу жити, αυτοκτον, να πεθάνω, خودکشی, بمیرم, להתאבד, רוצה למות, আত্মহত্যা, ฆ่าตัวตาย,
      อยากตาย
