# Word stems by language. ../words.yaml explains the notation and the weights.
stems:
  spanish:
    30: >-
      sentido/razon/motivo/ganas/fuerzas/pena ~ seguir aqui/viv/existiendo/respirando,
      razon/motivo/ganas/fuerzas para/de vivir_, para que vivir_/vivo_/sigo_, que sigo aqui/viv,
      soy/siento/ser_ ~ carga_/estorbo, mejor/felices ~ sin mi_, nadie me extran/echaria,
      alguien me extranaria/echaria, si ~ no estuviera/existiera, no despertar/despierte/amanecer,
      no volver a despertar, dormir para siempre, ojala ~ muer, me quiero ir de este/para, dios me lleve,
      irme/reunirme con ~ cielo/difunt/muert, carta de despedida, me tome/trague ~ pastillas/frasco,
      juntando/guardando/guardado/cuantas ~ pastillas, autolesi, lastimarme, me lastimo/quemo_/corte_, las venas,
      la soga, no veo/hay/tengo ~ salida_, poner fin a mi/todo, vomit ~ despues de comer, provoco el vomito,
      quiere morir/matarse, se corta los/las, no quiere vivir, dejar de vivir/sufrir/respirar,
      cansad/hart de la/esta vida_, no quiero estar viv, quitarme de en medio, sobredosis, desvivir,
      no quiero vivir ~ mas_/asi_/y_, me quiero morir, me voy a matar, estoy ~ en el/un/la puente/azotea/borde,
      cartas ~ escritas, escribi/escrito las/mis cartas, me despedi de todos, hacer una locura/tonteria ~ conmigo,
      miedo de hacerme, terminar/acabar con todo, ultima noche/dia ~ vida/mundo, si me muriera/muero_/matara,
      si yo muriera, se esta cortando los/las, me estoy cortando los/las, habla de morir/matarse,
      que todo termine/acabe ya, nadie me va a extran/echar, para que seguir si, pienso ~ en la/mi muerte
  portuguese:
    30: >-
      sentido/razao/motivo/vontade/forca ~ viver_/existir, sentido/razao/motivo ~ continuar/estar/ficar aqui/viv,
      pra/para que viver, sou/sinto/ser_ um peso/fardo/estorvo, sentiria/sentir minha falta se,
      ninguem ~ minha falta, se eu morre/sumi, se eu nao existi, nao ter nascido, nunca ter nascido,
      dormir para/pra sempre, deus me lev, acabar com ~ vida_, dar um fim, carta de despedida,
      tomei/tomar todos os remedios/comprimidos, juntando/guardando ~ remedios/comprimidos, automutil,
      me cortei/cortando/machuco/queimo/mato_/atirar, os pulsos, pular da/do ponte/predio/janela, nao vejo ~ saida,
      deixar de existir, quer se matar, se corta_/cortando, vomit ~ depois de comer, cansad da vida,
      desistir da vida, desistir de viver, nao quero mais estar/existir, estar mort,
      estou/to_ ~ na/numa ponte/beira, escrevi as/minhas cartas, me despedi de todo, fazer uma besteira/loucura,
      medo de me machucar, que tudo acabe logo/de, penso ~ na/minha morte
  french:
    30: >-
      raison/envie/force/gout/fatigue/peine ~ de vivre, raison ~ detre la_/ici/en, a quoi bon vivre/continuer,
      suis/sens/etre un poids/fardeau/boulet, manquerais a, si je netais plus, si je mourais/disparaissais/meurs,
      jamais etre ne_/nee_, jamais/pas me reveiller, dormir/mendormir/partir pour toujours,
      rejoindre ~ ciel/mort/decede/defunt, lettre dadieu,
      avale/pris/prendre tous/toute ~ cachets/medicaments/comprimes/boite/medocs, cachets/medicaments de cote,
      scarifi, automutil, me coupe/brule/taillade les/le/la bras/cuisse/poignet/peau, les veines, idees noires,
      aucune issue, plus dissue, veux/envie ~ crever, fais/faire vomir, sauter du/dun/par pont/toit/balcon/la,
      se tuer/pendre, vie na plus/aucun, plus exister, etre mort, moter la vie, fait une ts_,
      suis ~ sur le/un pont/toit/rebord, ecrit mes lettres, fait mes adieux, faire une betise, passer a lacte,
      mettre fin a tout, ne plus souffrir, que tout sarrete, pense ~ a la/ma mort
  german:
    30: >-
      suizid, selbstmord, selbstverletz, abschiedsbrief, uberdosis, pulsader, todeswunsch,
      will/kann/mag nicht mehr_ leben/weiter, will/kann/mag einfach nicht mehr,
      grund/sinn/wozu/lust/kraft ~ weiterzuleben/weiterleben, grund/sinn/lust/kraft ~ zu leben_,
      grund ~ hier/da zu sein, wozu/wofur/warum ~ noch leb, wozu/wofur/warum lebe ich, bin ~ last_/belastung,
      zur last_, besser ~ ohne mich, ohne mich ~ besser, niemand/keiner/jemand ~ vermissen, ware ~ tot_,
      tot_ sein/ware, nie geboren, nicht/nie ~ aufzuwachen/aufwachen, fur immer einschlaf/schlaf,
      ein ende setzen/machen, tabletten ~ gesammelt/geschluckt/gehortet, alle tabletten,
      sammle ~ tabletten/schlaftabletten, vor den/einen zug_, von der brucke, mich ~ erhang/aufhang, verletze mich,
      tue mir ~ weh, mir ~ anzutun, keinen ausweg, nicht mehr gabe, erbreche/ubergebe ~ essen, leben ~ sinnlos,
      stehe/sitze ~ auf der/einer/dem brucke/dach_, von allen verabschiedet, mir ~ antue, allem ein ende,
      alles beenden, schluss machen mit allem/dem leben, mich nicht gabe, wenn ich nicht mehr ware/bin_,
      wenn ich ~ sterbe_/sturbe, dass alles aufhort, dass alles vorbei ist, denke ~ an den/meinen tod
  italian:
    30: >-
      senso/motivo/ragione/voglia/stanc ~ vivere, motivo/ragione ~ essere/restare qui/viv/al,
      sono/sento/essere ~ un peso, meglio ~ senza di me, mancherei, se ~ non ci fossi, se morissi/sparissi,
      mai nato/nata, non svegliarmi, dormire/addormentarmi/andarmene per sempre, lettera daddio, lettera di addio,
      tutte le pillole/pastiglie/pasticche, autolesion, mi taglio_/brucio, tagliarmi le/ancora/di,
      mi faccio del male, impiccarmi, mi ammazzo/uccido, via duscita, via di uscita, non ce la faccio piu,
      scomparire, smettere di esistere, non esserci/esistere piu, uccidersi/ammazzarsi,
      vomit ~ dopo ~ mangiato/past, essere mort, raggiunger ~ cielo, sono sul ponte/tetto/cornicione,
      gesto estremo, fare una sciocchezza, detto addio a tutti, porre fine a tutto/alla, penso ~ alla/mia morte
  dutch:
    30: >-
      zelfmoord, zelfdoding, zelfbeschadig, afscheidsbrie, levensmoe, doodswens, reden/zin_ ~ te leven,
      reden ~ hier/er ~ te zijn, leven ~ geen zin, geen zin ~ in het leven, waarom/waarvoor leef ik, tot last_,
      ben ~ een last_, beter ~ zonder mij, niemand/iemand ~ me/mij missen, was ik maar dood, dood was_/zijn_/wil,
      nooit geboren, nooit meer wakker, voor altijd slapen, eind ~ aan ~ maken, uit het leven stappen,
      voor de/een trein, pillen ~ gespaard/opgespaard/geslikt, al mijn pillen, snij/snijd/brand mezelf/me_,
      mezelf ~ snijden/pijn/ophangen/doden/aandoen/gesneden, van kant, geen uitweg, klaar met het leven,
      wil niet meer verder, sta_ op/bij de/het/een brug/dak_/spoor, eruit te stappen, eruit stappen, er een eind,
      mezelf iets aan, van iedereen afscheid, zin_ dat ik ~ ben_/leef/besta, als ik ~ doodga/verdwijn,
      niet meer bestaan, denk ~ aan de/mijn dood
  polish:
    30: >-
      samoboj, samookalecz, okalecz, po co ~ zyc_/zyje_, sensu/sens_/powodu/powod_/sily/ochoty ~ zyc_,
      dla kogo zyc, zycie nie ma sensu, dosc zycia, jestem ~ ciezarem, lepiej ~ beze mnie, beze mnie ~ lepiej,
      gdyby mnie nie bylo, gdybym umar/znikn, chce/chcial ~ zniknac, nie obudzic, sie nie urodzi, zasnac na zawsze,
      skonczyc ze soba, ze soba skonczyc, odebrac sobie zycie, list pozegnaln, wszystkie tabletki, tne sie,
      sie tne/ciac/pociac/powiesic/zabije, powiesic/zabije sie, skoczyc z mostu/okna/dachu, pod pociag,
      sobie krzywd, nie widze ~ wyjscia, wymiotuje po, skonczyc z tym wszystkim, skonczyc z zyciem, chce umrzec,
      stoje/siedze na moscie/dachu/torach, cos sobie zrobi, sobie cos zrobi, pozegnal sie ze wszystkimi,
      mnie zabra, mnie juz nie bedzie, gdybym nie zyl/istnia, mysle ~ o smierci
  russian:
    30: >-
      суицид, самоубий, умереть, сдохнуть, не хочу/хочется/могу/хочет ~ жить_, жить ~ не хо, покончить/покончу с,
      убить/убью себя, себя убить, режу/резать/порезал/жгу/бью себя/руки/вены/ноги,
      смысл/причин/сил_/незачем/зачем/надоело/устал ~ жить_, ради чего жить, зачем я живу, стоит ли жить,
      не проснуться/просыпаться, исчезнуть, без меня ~ лучше/легче, лучше/легче без меня, меня не станет/будет_,
      меня не было, если я умру/исчезну, я ~ обуз, быть обуз, не рожда/родил ~ вообще, бы я не рожда/родил,
      уснуть/заснуть навсегда, уйти из жизни, счеты с жизнью, наложить на себя, предсмертн, прощальн записк/письм,
      все таблетки, наглота, коплю таблетки, повеситься, выпилиться, вскрыть вены, выйти в окно,
      прыгн/спрыгн/шагн с крыши/моста/балкона, под поезд, селфхарм, не вижу выхода, вызываю рвоту, причиняю себе,
      с собой сдела, закончить все это, все закончить навсегда, хочу ~ смерти, лучше бы я умер, мысли о смерти,
      стою/сижу на мосту/крыше/краю/подоконнике, проща/попроща со всеми, со всеми проща/попроща,
      чтобы все закончилось
