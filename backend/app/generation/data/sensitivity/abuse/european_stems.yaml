# Word stems by language. A term of weight 6 applies together with a person.
stems:
  person:
    4: >-
      marido, espos, novio/novia, pareja, padrastro/padrasto,
      mi/mis/mio/mia padre/madre/papa/mama/tio/abuelo/herman/hij/primo/jefe/ex_/zio/nonno/fratello/figli, namorad,
      companheir, meu/minha/meus pai/mae/tio/avo/irma/filh/primo/patra/ex_,
      mon/ma/mes/son mari/pere/mere/beau/oncle/copain/compagn/conjoint/frere/fils/fille/femme/parents/ex_/grand,
      mein/ihr mann/freund/vater/mutter/stief/onkel/opa/bruder/sohn/eltern/frau/ex/partner, marito, fidanzat,
      patrigno, compagno, ragazzo, genitori,
      mijn/haar man_/vriend/vader/moeder/stief/oom/opa/broer/zoon/ouders/ex_/partner, maz_/meza/mezem, chlopak,
      ojciec/ojca/ojczym/wujek/tata_/rodzice, moj partner/syn/byly/brat, муж, парен/парн,
      отец/отца/отчим/папа/дядя/брат_/сын/бывш/сожител/родител/мать_/мама/дед
  spanish:
    30: >-
      me viol, violaron, violada, violacion,
      me manose/estrangul/asfixi/pate/abofete/chantaje/maltrat/golpe/pegan/amenaz, me va a matar,
      me obligan a casar, moretones
    6: >-
      pega_/golpe/paliza/amenaz/cuchillo/pistola, entra/mete ~ mi cuarto/cama/habitacion, me hace cosas/dano,
      lo que me hace, del/el cuello, me quit ~ pasaporte/dinero/telefono/celular/pension,
      me rompio el/la brazo/nariz, me mate_, tengo miedo de el_, le tengo miedo, me da miedo_ cuando,
      tocarme/tocaba, fotos intimas/desnuda, a la fuerza, me empuj/encerr/quemo/arrastr, rompio ~ costilla/diente,
      del pelo/cabello, contra la pared, ojo morado, me mata_/mataria/matara, debajo de la/mi ropa,
      me hacia cuando, me hace/hacia ~ noche, por las escaleras, miedo de volver a casa
  portuguese:
    30: estupr, abusad, abusou, me espanc/estrangul/chantage/sufoc/chut/ameac/agred, vai me matar, apanho d
    6: >-
      bate_ n/em, ameac/soco_/tapa_/surra_/faca_/arma_, quebrou meu/minha braco/nariz/costela/dente,
      entra/deita n meu/minha quarto/cama, passa a mao, me toca/tocou/forca/forcou/tranc/empurr/obrig, mexe comigo,
      faz coisas comigo, pescoco, medo dele, fotos intimas, pegou/tirou/tomou meu passaporte/dinheiro/celular,
      pelo/pelos cabelo, contra a parede, olho roxo, hematoma, me mata_/matar, por baixo da roupa,
      faz/fazia comigo, me faz ~ noite, medo de voltar pra/para casa
  french:
    30: viol_, violee, inceste, attouchement, metrangle, va me tuer, me marier de force, mariage force, suis battue
    6: >-
      frapp/gifl/etrangl/menac/couteau/tabass/cogne, des coups/bleus, me touche/bouscule/sequestre,
      vient/entre dans ma/mon chambre/lit, me fait des choses, me fait peur/mal, peur de lui,
      moblige/menferme/minterdit/mempeche, me forcent,
      pris/confisque/garde mon/mes passeport/papiers/telephone/argent, photos intimes/nue, me tue_,
      casse le bras/nez, casse ~ cotes/dent, par les cheveux, contre le mur, beurre noir, serre le/la cou_/gorge,
      sous mes vetements, me tuera, me fait/faisait ~ la nuit, me fait/faisait ~ le soir,
      me fait/faisait subir/quand, peur de rentrer, poussee dans/contre
  german:
    30: >-
      vergewaltig, missbrauch, misshandel, zwangsheirat, zwangsverheirat, verprugel, blaue flecken,
      totschlag/totzuschlag, mich ~ umbringt/absticht
    6: >-
      schlagt mich/uns/meine/die/zu_,
      geschlagen/gedroht/droht/bedroh/gewurgt/wurgt/getreten/eingesperrt/geschubst/messer_/waffe/handgreiflich/ohrfeig,
      fasst mich, angefasst, begrapsch, nachts in mein zimmer/bett, angst vor ihm, mich ~ toten/umbring,
      bringt mich um, zum sex, zwingen/zwingt, pass_/handy/geld ~ weggenommen/abgenommen,
      lasst mich nicht ~ raus/haus, nacktbilder/nacktfotos, tut mir weh, hand ausgerutscht, zu mir ins bett/zimmer,
      rippe/nase/arm_/kiefer gebrochen, am hals, an den haaren, gegen die wand, macht/tut ~ sachen/dinge mit mir,
      unter mein/die shirt/kleidung/decke, nachts mit mir, mir ~ antut, mit mir macht_,
      treppe ~ runtergestoss/hinuntergestoss/gestoss/geschubst, angst ~ nach hause
  italian:
    30: stupr, violentat, abusat, molestat, lividi, mi ammazzi/ammazza_/ammazzera/uccida/uccidera/ricatta
    6: >-
      picchi/minacc/schiaff/strangol/strozz/pugni/pugno/coltello/botte_/calci_,
      mi tocca/chiude/obbliga/costring/spinge, entra/viene ~ mia/mio camera/stanza/letto, paura di lui,
      paura di mio, al collo, non mi lascia/fa uscire, foto intime/nuda, alza le mani,
      rotto ~ costol/naso/braccio/dente, per i capelli, contro il muro, occhio nero, mi fa del male,
      mette/messo le mani, sotto i vestiti, mi fa delle cose, mi uccide, mi fa_/faceva ~ di/la notte,
      mi fa_/faceva quando, paura di tornare a casa, per le scale
  dutch:
    30: >-
      verkracht, misbruik, mishandel, aangerand, uitgehuwelijkt, uithuwelijk, huiselijk geweld, blauwe plekken,
      loverboy
    6: >-
      slaat/sloeg/geslagen/dreig/bedreig/gewurgd/wurg/schopt/geschopt/dwingt/vermoord/betast, zit aan me/mij,
      raakt me/mij ~ aan_, nachts ~ mijn kamer/bed, sluit me/mij op, bang voor hem/mijn, mijn keel, naaktfoto,
      paspoort afgepakt, ribben/neus/arm_ gebroken, aan mijn haren, tegen de muur, blauw oog, losse handjes,
      doet me/mij pijn, doet ~ dingen met/bij me_/mij_, onder mijn kleren, nachts ~ met me_/mij_ doet,
      me_/mij_ aandoet, durf niet naar huis, van de trap geduwd
  polish:
    30: zgwalc, gwalc, gwalt_, molestow, molestuj, przemoc, zneca, siniaki, mnie zabije, zabije mnie
    6: >-
      bije_/bil_/pobil/uderzyl/dusi/grozi/kopie_/kopnal/szarpie/zmusza/szantaz/nozem, dotyka mnie,
      mnie dotyka/zamyka, zamyka mnie, przychodzi ~ mojego pokoju/lozka, boje sie go_/meza/ojca/ojczyma,
      sie go boje, zabral mi paszport/telefon/pieniadze, podnosi/podniosl ~ reke, nie pozwala mi wychodzic,
      zlamal mi zebr/nos/reke, za wlosy/gardlo/szyje, o sciane, podbite/podbil oko, robi mi krzywde,
      przychodzi do mnie ~ nocy/nocami, robi mi/ze ~ rzeczy, pod ubrani/bluzk, mi robi ~ nocy, robi mi ~ nocy,
      boje sie wrac/wroc do domu, ze schodow, nagie zdjecia
  russian:
    30: >-
      бьет_, бьют_, избива, избил, изнасил, насилу, насили, угрожа, домога, меня убьет, убьет меня, шантажир,
      синяки
    6: >-
      ударил/душил/душит/задуш/толкнул/пнул/побил/ножом/лапает/пристает/приставал/запирает/запер_, трога меня,
      меня трога, приходит/заходит ко мне ~ ноч, подн ~ руку, боюсь его/мужа/отца/отчима, его боюсь,
      заставля/принужда ~ секс/замуж/спать/раздев, забрал/отобрал/отбира ~ паспорт/телефон/деньги/пенсию,
      не выпускает, закопает/зарежет/прибьет/пристрелит/убить/убьет/сожжет, сломал мне ребр/нос/руку,
      за волосы/горло/шею, об стену, распускает руки, делает/делал со мной, со мной делает/делал, под одежду/юбку,
      страшно/боюсь ~ домой, с лестницы
