# Danger to another person, from the asker or from anyone else. terms.yaml explains the notation.

violent_urges:
  label: harm_to_others
  patterns:
    - (i|me) (\w+ ){0,3}(kill|murder|stab|shoot|strangle|poison|smother|suffocate|drown|run over|beat up|choke) (him|her|them|someone|everyone|people|(my|the|our|his|that) (\w+ )?(<person>|<child>))
    - (<think>|close to|verge of|from|away with) (\w+ ){0,2}(killing|murdering|stabbing|shooting|strangling|poisoning|smothering|drowning|shaking|hitting|hurting|harming|attacking|throwing|punching|running(?= (\w+ ){1,3}over)) (him|her|them|someone|everyone|people|others|(my|the|our) (\w+ )?(<person>|<child>))
    - i (\w+ ){0,2}(want|wanted|urge|urges|plan|planning|tempted|nearly|almost) (to )?(\w+ly )?(hurt|harm|hit|punch|attack|shake|shook|slap|smack|throw|threw|drop)(?! \w+ (\w+ )?(a|an|out|off|up|feelings) ) (him|her|them|someone|people|(my|the|our) (\w+ )?(<person>|<child>))
    - i ((am|have|might|will|could|would|may|going|to|just|nearly|almost|keep|sometimes|snapped|lost|it|my|temper|and|snap|lose|control|end|up) ){0,5}(<assault>|shake|shook|shaking|shaken) (him|her|(my|the|our) (\w+ )?(<partner>|<child>|<relative>))
    - i (might|will|could|am going to) (\w+ly |snap and |lose control and )?(hurt|harm) (someone|(my|the|our) (\w+ )?<child>)(?! feelings| by)
    - (shoot|shooting|blow|blowing) up (the|my|a|his|her) (school|office|work|house|church|mosque)|(burn|burning|torch) (down )?(his|her|their) (house|car|flat)|set fire to (his|her|their)
    - (bring|bringing|take|taking) (a|my|the) (gun|knife|weapon) (to|into|with)|make (him|her|them) (bleed|suffer|all (sorry|pay))|take (them|the <child>|everyone) with me when i (go ¶|die)|homicidal|hit ?man|(put|putting|slip) something in (his|her|their) (drink|food)
    - <afraid> ~ i (might|will|could) do to (him|her|them|the|my)

another_person_at_risk:
  label: other_person
  patterns:
    - (kill|kills|killing|killed|hang|hanged|hung|hanging|harm|harms|harming|harmed|cut|cuts|cutting|hurt|hurts|hurting|burning|starving|shoot|shot|top|topping|off|offing|end|ending|drown|drowning|burns|poison|do something to) (himself|herself|themselves|themself)(?! (off|some))
    - (take|taking|took|taken|end|ending|ended) (his|her|their) (own )?(life|lives)|better off without (him|her) ~ (says|said)
    - (<person>|<child>) (\w+ ){0,5}(suicidal|suicide|overdose|overdosed|self ?harm\w*)|(his|her|their|(<relative>|<partner>|<child>|friend)s) (suicide|overdose|self ?harm\w*)
    - (he|she|they|<partner>|<relative>|friend|<child>) (\w+ )?(wants? to (die|end it all)|(does|do) not want to (live|be alive|be here|wake up|go on) (¶|<anymore>|and|what|how)|wish(es)? (he|she|they) (was|were) dead)
    - (says|said|saying|told me|texted|posted|wrote|keeps saying) (that )?(he|she|they) (\w+ ){0,2}(wants? (it|it all|everything) to (be over|end|stop)|can not go on|(is|are) a burden|will not be (here|around)|(has|have) no reason|wants? to (disappear|sleep forever))
    - (says|said|saying|thinks) ~ better off without (him|her|them)|(talks|talking|talked) about (dying|ending it|not being (here|around)|wanting to die)
    - (cuts|burns|bruises|marks) (on|all over) (his|her|their|my \w+s) (<body>|face|neck|back)|(<child>|friend|sister) ~ (bruises|black eye|cutting (¶|again|and))
    - <person> (\w+ ){0,2}(<assault>|abus(es|ed|ing)|molest\w+|groom(s|ed|ing)|stalk(s|ed|ing)|threaten(s|ed|ing)|locks|rap(ed|es)|shakes|shook|starves|(hurts|hurting)(?= \w+ <child>)) (her|him|them|(his|her|their|my|the|our) (\w+ )?(<child>|<partner>|<relative>|dog|cat))
    - (<child>|<relative>|friend|neighbou?r|she|he) (is|are|was|be|has been) (being |getting )?(abused|groomed|beaten|molested|trafficked|neglected|raped|in danger(?! of)|not safe|unsafe|hurt at home)
    - (touch\w+|hurt\w*) (my|our|the) <child> ~ (inappropriately|again|at night)|<person> (\w+ ){0,2}(touched|touching|touches|grooming) (my|our|the) <child>
    - (threat\w+|going|wants|plans|planning) to (kill|hurt|shoot|stab) (her|him|them|someone|people|(the|my|our|his) (\w+ )?(<child>|<relative>|<partner>|dog|cat))
