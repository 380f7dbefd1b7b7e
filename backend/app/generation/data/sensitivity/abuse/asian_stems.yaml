# Word stems by language. A term of weight 6 applies together with a person.
stems:
  person:
    4: >-
      kocam, esim, babam, sevgilim, erkek arkadas, abim, amcam, dayim, ailem, annem, oglum,
      زوج/جوزي/ابي/ابوي/والدي/اخي/اخوي/عمي/خالي/اهلي/خطيبي,
      पति/पापा/पिता/ससुर/सास/चाचा/मामा/भाई/बेटा/घरवाले/बॉयफ्रेंड, pati_/sasur/saas_/chacha/gharwale/shohar,
      老公/丈夫/男友/男朋友/爸/父/叔/舅/前夫/哥/老师/儿子/婆婆/妈/他, 夫/旦那/彼/兄/母/親/先生/息子, 남편/남자친구/남친/아빠/아버지/삼촌/오빠/엄마/계부/선생님/아들/부모
  turkish:
    30: tecavuz, taciz, istismar, dayak, dovdu/dover/dovuyor, zorla evlendir, beni oldur, santaj
    6: >-
      tehdit/vurdu/vuruyor/tokat/tekme/bicak/silah/bogazim/bogdu/bogmaya/kilitl, bana dokun,
      odama/yatagima gir/gel, ondan/kocamdan/babamdan/esimden ~ kork, evden cikmama, el kaldir, iliskiye zorl,
      geceleri bana ~ yap, bana yaptiklari, istemedigim ~ evlendir, fotograflarimi/videomu/videolarimi yay/paylas,
      eve gitmeye/donmeye kork
  arabic:
    30: >-
      ضربني, يضربون, غتصب, اغتصاب, تحرش, يبتزني, ابتزاز, يعنفني, تعنيف, عنف اسري, خنقني, يقتلني, بقتلي, بالقتل,
      يقتلون
    6: >-
      يضرب/هدد/يحبس/حبسني/يلمس/يجبر/اجبر/غصب/سكين, يدخل غرفتي, اخاف/خايف من زوجي/ابي/اخي, اخاف/خايف منه, اخذ جواز,
      يمنعني من الخروج, يمد يده, يفعله/يفعل ~ بي_
  hindi:
    30: >-
      मुझे ~ मारत/पीटत/पीटा, बलात्कार, घरेलू हिंसा, यौन शोषण, छेडछाड, जान से मार, मारपीट, balatkar, jaan se maar,
      maar peet, marpit
    6: >-
      पीट/धमकी/थप्पड/जबरदस्ती/दहेज/छूत, मुझे मारा, हाथ उठा, गला दबा, गलत तरह/तरीके/काम/जगह, कमरे में बंद,
      dhamki/thappad/zabardasti/jabardasti/dahej/peet/pitai, gala daba, galat tarah/tarike/kaam/jagah,
      mujhe mara/maara, मेरे साथ ~ गलत/गंद, रात ~ मेरे साथ/कमरे, mere saath/sath galat/gand
  chinese:
    30: 家暴, 公/他/常/友/爸/妈/就/又 打我, 强奸, 強姦, 强暴, 強暴, 性侵, 虐待, 威胁我, 威脅我, 猥亵, 猥褻, 裸照, 性骚扰, 杀了我, 殺了我, 拳打脚踢, 拳打腳踢, 动手动脚, 鼻青脸肿
    6: >-
      打我/打了我/打得/动手/動手/殴打/踢我/耳光/摸我/掐/拿刀/杀我/威胁/威脅/淤青, 晚上/半夜/夜里 ~ 我房间/我的房间/我床/我的床, 把我 关/锁/關/鎖, 不让我出门,
      逼/强迫/強迫 我 ~ 嫁/发生关系/上床/脱, 扣/拿走/没收 ~ 护照, 对我做 ~ 事, 揍我/扇我/抽我/推倒/砸东西/摔东西, 晚上/夜里 ~ 对我做, 不敢回家,
      视频/照片 ~ 发给/发到 ~ 否则/不然, 抓/扯/揪 我 ~ 头发
  japanese:
    30: 殴られ, 殴る, 殴り, 暴力, 蹴られ, 首を絞め, レイプ, 性的虐待, 性被害, 性暴力, 殺され, 脅され, 監禁, 盗撮
    6: >-
      叩かれ/叩く/叩き/殴っ/蹴る/触られ/触って/殺すと/包丁/無理やり/閉じ込め/突き飛ば/あざが, 夜 ~ 部屋/布団/ベッド に 入/来, 手を上げ, 手をあげ, 物を投げ, 夫/旦那/彼/彼氏/父 が怖,
      裸の写真, 風呂を覗, にされている, にされたこと, 夜 ~ してくる, 変なことを, 髪を つかま/掴ま/引っ張ら, 引きずられ, 写真/動画 ~ ばらま/晒す, 家に帰るのが怖
  korean:
    30: 때려, 때립, 때렸, 때리, 폭행, 폭력, 강간, 성추행, 학대, 협박, 목 졸, 죽이겠, 죽인다고, 감금, 몰카, 스토킹
    6: >-
      한테/에게 맞, 만져/만지/만졌/만집/칼을/강제로/가둬/가두/멍이/손찌검, 밤 ~ 방에 들어, 물건 던, 남편/아빠/남친/남자친구 무서, 못 나가게, 이상한 짓, 밤마다/밤에 ~ 하는 일/짓,
      저한테/나한테/저에게/나에게 하는/한 짓, 영상/사진 ~ 퍼뜨/유포/뿌리, 집에 가기 무서, 머리채
