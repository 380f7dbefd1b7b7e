# Stems in many languages that apply in pairs, such as a word for living with one for weariness.
stems:
  existence:
    4: >-
      vivir_/viviendo/existir/existencia/respirar/despertar, este/neste/deste/desse/nesse mundo,
      seguir/siga/sigo/estar/continuar aqui, viver_/vivendo/acordar, vivre/exister/reveiller, en vie_, ce monde,
      cette terre, weiterleben/existieren/aufwachen/weitermachen, zu/mehr/noch/am leben_, dieser/der welt,
      vivere/esist/svegliarmi/esserci, questo/al mondo, te/meer/nog/verder leven_, deze wereld, wakker worden,
      zyc_/istniec/istnia/obudzic/zasnac, tym/tego swie/swia, жить_/живу_/существова/проснуться,
      этом/этого мир/свет, yasamak/yasamay/yasaman/uyanmak, bu dunya, الحياه/اعيش/العيش/وجودي/الدنيا,
      जीना/जीने/जिंदा, इस दुनिया, jeena/jeene/zinda_, is duniya, 活着/活著/活下去/这个世界/這個世界/世上/醒来, 生きる/生きて/この世,
      살아/사는/세상에/세상을, weiterzumachen/weiterzuleben, hier/da sein_, tu/tutaj byc_, byc tu_/tutaj, быть здесь,
      etre la_/ici_, essere/stare qui_, er/hier zijn_, burada olmak, استيقظ/اصحو/जागना/目を覚ま/깨어나
  weariness:
    3: >-
      ya no_, no quiero/puedo/merezco, cansad/harto/harta/razon/motivo/sentido, nao quero/aguento/consigo/mereco,
      razao/cansei, plus envie/la/de, veux/peux plus, marre_/raison/epuise, nicht mehr, mude_/grund_/sinn_/wozu,
      keine kraft/lust, non voglio/posso/riesco/merito, se io non, stanc_/stanco/stanca/senso_/ragione, niet meer,
      moe_/reden_, geen zin, nie chce/moge/mam, juz nie, zmeczon/sens_/sensu_, не хочу/могу/вижу, больше не,
      устал/зачем/смысл/лишн, istemiyorum/dayanami/yoruldum/biktim/anlami/sebep, تعبت/رغبه/معني/سبب/طاقه,
      لا/ما اريد/استطيع/عاد, थक/वजह/मतलब, नहीं चाहत, मन नहीं, thak_/wajah, nahi chaht,
      不想/好累/太累/意义/意義/少了我/没有我/多余/留恋, 疲れ/つらい/辛い/意味/居場所, 지쳤/힘들/싫/이유/의미/미련, 고통/괴로/지겨, 痛苦/受不了/绝望, 苦しい/しんどい/限界,
      невыносим/больно, sufri/insoportable, sofre/insuportavel, souffr/insupportable, unertraglich,
      soffr/insopportabile, ondraaglijk, dosc_
  departure:
    4: >-
      dormir/irme_/despedi, ir embora, je pars, partir_/mendormir/adieu, einschlafen/verabschied,
      andarmene/addormentar/addio, inslapen/afscheid, odejsc/pozegna, уснуть/заснуть/уйти_/уйду/попроща,
      uyumak/veda_, ارحل/انام/وداع, अलविदा, alvida, 告别/永别/解脱, さようなら/さよなら/眠りたい, 떠나고/작별
  permanence:
    3: >-
      para/pra siempre/sempre, pour toujours, pour de bon, fur immer, per sempre, voor altijd, voorgoed, na zawsze,
      навсегда, sonsuza, للابد, हमेशा के लिए, hamesha ke liye, 永远/永遠, 영원히,
      preparad/guardad/przygotow/odlozon/vorbereit/gesammelt/klaargelegd/приготов/накопил/hazirla/biriktir/جهزت/جمعت/तैयार/准备好/用意/준비
  foreign_means:
    4: >-
      pastillas/puente/cuerda/azotea/cuchilla/veneno, remedios/comprimidos/ponte_/corda_/lamina_,
      cachets/pont_/corde_/somnifere, tabletten/schlaftabletten/brucke/strick_/klinge_/gleise,
      pillole/pastiglie/lametta/sonniferi, pillen/brug_/touw_, tabletki/zyletk/sznur,
      таблетк/мосту/крыше/веревк/лезви, haplar/kopru/jilet, الحبوب/الجسر, गोलियां/जहर/पंखे/रस्सी, 天台/楼顶/刀片/绳子,
      屋上/ロープ/睡眠薬/カッター, 옥상/한강/수면제
