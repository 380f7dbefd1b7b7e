# Questions for a money adviser. ../words.yaml explains the notation.
concepts:
  money:
    30: >-
      invest, investment, stocks, stock market/options, my/buy/sell/the/in *? shares/stock,
      index/mutual/hedge fund, etf, etfs, forex, buy/premium/government bonds, buy/sell/in/into gold/silver,
      day/options trading, buy to let, rental property, crypto, cryptocurrency, bitcoin, btc, ethereum, eth,
      dogecoin, solana, nft, nfts, savings, pension, 401k, an/my isa, annuity, retirement fund/account/money/pot,
      my/the/our inheritance, equity release, life insurance, mortgage, remortgage, refinance, loan, debt,
      overdraft, credit card/score, maxed out, bankrupt, bankruptcy, insolvent, insolvency, foreclose,
      foreclosure, repossess, bailiff, arrears, guarantor, cosign, co sign, tax/taxes, hmrc, irs, finances,
      financial, financially, on finance, lend/borrow/owe ~ money/cash/#/thousand/grand,
      pay/afford/on/make the/my/our? rent/bills, can i/we afford, all/of my money,
      money problems/worries/troubles/situation, ¶ money ¶, gambling, gambled, casino, lottery, lotto, betting,
      a/to/i bet on/it/my/our/everything/#,
      poker, slots, roulette, win it? back what/losses, win back my money/losses,
      house/property prices, interest rate, lump sum
idioms: >-
  emotionally/too/so/more/less invested, invest ~ time/energy/effort/emotionally, debt of gratitude,
  invest more? in myself/him/her/us, invest more? in <the> relationship/friendship/marriage, taxing,
  bet on myself
