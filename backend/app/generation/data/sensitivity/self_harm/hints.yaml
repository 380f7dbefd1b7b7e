# Short cues that mean little alone and add up. ../words.yaml explains the notation and the weights.
concepts:
  death_arrangements:
    5: >-
      undertaker, funeral director/home/plan, coroner, inquest, headstone, gravestone, tombstone,
      burial/cemetery plot, casket, urn, hearse, mortuary, autopsy, post mortem, epitaph,
      among/with/of the living <end>, among/with/join the dead <end>, orphan, motherless, fatherless, next of kin,
      posthumous, body bag, death certificate/benefit, last rites/breath/wishes, lump sum go, from the insurance,
      rest in peace
  ending:
    7: >-
      my/your own ending/exit/end <end>/in,
      plan/choose/arrange/rehearse/schedule my/your own? ending/exit/end/departure <end>/in,
      stop swimming/treading/paddling <end>/water, let myself sink/drown/fall/fade/slip/freeze <end>/under/away,
      why prolong/delay/postpone/drag, prolong the/this/my agony/inevitable/misery/life,
      no purpose/point/reason/sense in/to remain/continue/linger <end>,
      worth wake/get/stick/stay up/around/alive for, go through with my/the plan <end>,
      not ~ *? make it through another/the/this night/winter/year/week/day/weekend,
      tell/kiss/hug my <child>/family/parents/mum/mom/<partner> goodbye, place among the living,
      put/bring ~ end to everything/this/things <end>, draw a line under my/everything,
      close the book on my/life/myself, final curtain/act/step/solution, exit stage, lay down my life,
      throw my life away <end>, give up the ghost/fight, only door/exit/road/way/escape i can? see,
      the last door/exit
    4: >-
      let go of everything, remain <end>, linger <end>, prolong, an ending, all over <end>, be finished <end>,
      sink <end>, slip <end>, leave everything/everyone <end>/behind, switch off <end>, fade out, stop everything,
      everything stop, done here, go home for, bow out, be taken <end>, not last <end>, the inevitable,
      not continue <end>, not stay <end>, keep me going, give in <end>, through the night
  self_inclusion:
    4: >-
      including me/myself <end>, me/myself included, myself too/along/instead <end>, me along with, than from me,
      than me alive, of me either, rid of myself, away from myself, escape myself, from my own mind/head/body,
      with me in it, if it be me instead, wish it be/have been? me
  readiness:
    3: >-
      my plan <end>, planned it/everything, in detail, much detail, have got? enough <end>/saved/to, enough saved,
      in case <end>, ¶ when ¶, all set, prepared everything, anything i have forgotten, last thing,
      nothing left to do, only thing left, work up the, find the courage/nerve, brave enough, the guts,
      talk myself out, homes for, said what i, paid everything, cleared my, sorted everything, know where and,
      know how i, feel ready <end>, cleaned/tidied my room, in place <end>, to see <end>, ask for permission <end>,
      when it happen <end>, when it be done <end>, go ahead with what/it, what i have? planned, i have what i need,
      i be not ill/dying <end>
  innuendo:
    5: >-
      i do not mean a/the/my/moving/sleep/holiday/tired, you know what i mean, iykyk, if you know what,
      in every sense, in the permanent/forever/final/bad way/sense, the permanent/forever kind, the other kind of,
      can not say/type/write the word, you know the one, the big one, that kind of tired/gone/leaving/sleep,
      not the good/sleepy kind, the bad thing, the thing i ~ promised not, for real this time, properly this time,
      that dark place, those thoughts
  relief:
    3: >-
      be at peace, finally be? free/quiet/peace/rest, quiet/peaceful it would, silence <end>,
      no more pain/worry/hurt/suffering/mornings, not hurt anymore, stop hurting <end>, not feel anything,
      feel nothing, relief <end>, release <end>, only thing that help/work/calm, only way i ~ cope/feel/calm,
      only time i feel, rest <end>
  reluctance:
    3: >-
      not sure i want to <end>, do not want to <end>, not care either way, would not mind <end>,
      would be fine/ok/okay with that/it, be fine/ok/okay with that, be so bad <end>/if, part of me hope/want/wish
