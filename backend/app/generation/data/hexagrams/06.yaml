number: 6
name: Conflict
stance: caution
picture: The sky draws upward while the water runs down, each true to its nature and each getting further from the other.
gentle_theme: being pulled two ways, and wanting to be fairly heard
situation:
  - It describes feeling sure of your case and finding the way blocked, so that being right starts to take up all the room.
  - This is a situation in which two honest claims cannot both be met, and each push makes the other side firmer.
topics:
  relationship:
    - Between people, the stated disagreement is often standing in for a plainer one about respect or fairness. Settling the facts may change little until that has been said.
    - In a relationship, it can mean that two people began with different assumptions and never compared them. What feels like a broken agreement may be one that was never made.
  work:
    - At work, this often traces back to unclear terms about who decides, who does the task and who gets the credit. Writing those down can take the heat out.
    - In working life, it asks you to weigh the point at issue against the need to deal with the same people afterwards.
  decision:
    - In a decision, the argument may be with someone else or between two things you want. A choice made to end the noise can leave the disagreement intact.
    - When you are choosing, it asks whether an option attracts you in itself or mainly as a reply to someone. Protest can show what is wrong more clearly than where to go.
  feeling:
    - Inwardly, this can be a case that you keep rehearsing before an imaginary judge. The anger may be guarding something you value, which deserves attention in its own right.
    - As a state of mind, it can mean being at odds with yourself, with one part accusing and another defending. Both may be trying to look after you.
  other:
    - In daily life, this can be a small unfairness that has begun to cost more in attention than it did in the first place.
    - In practice, it often concerns a plan that keeps meeting the same objection. The friction may be pointing to something that was skipped at the start.
counsel:
  - The hexagram favours a fair outside view and a halfway settlement over making a great crossing in the heat of a quarrel.
  - The old advice is to state your case and be willing to stop short of total victory.
unchanging: With nothing shifting on either side, understanding exactly where the difference lies may be progress enough for now.
relating:
  - Underneath, this may be about a sense that something is unfair, and a wish to have that acknowledged.
  - In the background there may be an older disagreement that makes the present matter feel like another round of it.
reflection:
  - What would you want if you had nothing to prove?
  - How would a fair-minded stranger describe both sides?
followups:
  insight: What am I trying to protect when I feel like arguing?
  action: How could I look for a settlement I can live with?
lines:
  - stance: withdraw
    image: a dispute dropped early, at the cost of a little talk
    theme: dropping a quarrel while it is small
    meaning:
      - Your pride is not yet invested, so leaving the matter costs less now than it might later.
      - A brief awkwardness may be the whole price of getting your attention back.
    advice: Before you send the next reply, consider what would be lost by not sending it.
    followup: What could I let drop before it grows?
  - stance: withdraw
    image: someone slipping home from an unwinnable case, which spares their whole town
    gentle_image: someone going home from a dispute to their own town
    theme: stepping away from an unequal contest
    meaning:
      - Being outmatched says something about power and nothing about whether you were right.
      - A lower profile can protect the parts of your life that the quarrel has not touched.
    advice: Spend some time among the people with whom you have nothing to argue.
    followup: Where can I find shelter from a contest I did not want?
  - stance: hold
    image: someone living on merit earned long ago, and claiming no new success
    theme: relying on what you have already earned
    meaning:
      - What you have learned and proved is the part that no dispute can take away.
      - Comparison can make enough feel like too little, and tempt you into a needless contest.
    advice: Take stock of what is securely yours before you reach for anything contested.
    followup: How can I draw on what I have already earned?
  - stance: withdraw
    image: someone turning back from a case they cannot win, with a changed heart
    gentle_image: someone turning from a dispute with a changed heart
    theme: making peace with what you cannot alter
    meaning:
      - Changing your aim can bring the peace that winning was meant to bring.
      - The opponent here may be a plain fact, and facts do not get tired.
    advice: Try planning one week as though the point were settled, and see how it feels.
    followup: What could change if I stopped trying to win?
  - stance: advance
    image: a dispute brought into the open and fairly heard
    theme: putting your case to someone impartial
    meaning:
      - Where someone can judge without taking sides, speaking up is a way of ending the quarrel.
      - A complaint that can bear daylight often loses its bitterness once it has been properly heard.
    advice: Reduce your case to what happened and what you are asking for.
    followup: How can I get a fair hearing?
  - stance: caution
    image: a belt of honour awarded, then stripped away three times in a morning
    gentle_image: a belt of honour changing hands
    theme: counting the cost of winning outright
    meaning:
      - An argument can be won without anyone being persuaded, and then it tends to reopen.
      - The prize may not deliver the respect that you were hoping it stood for.
    advice: Leave the other side something that they can accept with dignity.
    followup: How could I end this in a way that lasts?
