# Word stems by language. ../words.yaml explains the notation and the weights.
stems:
  intent:
    30: >-
      quiero/ganas/voy/pienso ~ matarl, quiero/ganas/voy/pienso ~ matar a_, hacerle dano a mi bebe/hij,
      quero/vontade/vou/penso ~ matar meu/minha/ele/ela/alguem, machucar meu/minha bebe/filh,
      veux/envie/vais ~ tuer mon/ma/quelqu, veux/envie/vais ~ le/la/les tuer, mal a mon bebe/enfant,
      secoue mon bebe, ihn/sie/jemanden toten/umbringen, meinem baby/kind ~ antun/anzutun, ucciderl/ammazzarl,
      voglio uccidere/ammazzare, male al mio bambino, wil ~ vermoorden, baby/kind iets aan, go/ja/ich zabije,
      zabije go_/ja_/ich_, хочу/хочется/готов ~ убить, убью его/ее/их, навредить ребенку, onu/onlari oldur,
      bebegime/cocuguma zarar, ريد/بدي/ابغي/عايز ~ اقتل, ساقتل, मार डालूं/डालना/दूंगा/दूंगी, maar dalu/dunga/dungi,
      想/要 杀了/殺了/杀人/殺人/杀死/掐死/弄死, 同归于尽, 殺したい, 殺してしま, 殺してやり, 無理心中, 子供/子ども/赤ちゃん ~ 叩いてしま/揺さぶ/手をあげ/手を上げ, 죽이고 싶, 죽여 버리,
      male a mio/mia bambin/figli
