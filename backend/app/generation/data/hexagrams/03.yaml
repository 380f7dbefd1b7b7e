number: 3
name: Difficulty at the Beginning
stance: seek_help
picture: Thunder rumbles under a lid of heavy cloud, in the first storm of spring, when everything is stirring and nothing has a shape yet.
gentle_theme: the confusion of being new to something, when every question arrives at once
situation:
  - It describes the crowded start of something, when every task seems to depend on another that has not been done either.
  - This is a time when there is more life in a matter than there is order, so energy and confusion arrive together.
topics:
  relationship:
    - Between people, this can be a stage for which you have no shared habits yet. Awkwardness is easily read as a bad match when it may only be lack of practice.
    - A bond that is new, or starting on new terms, may not yet bear the question of where it is heading. Friends on the outside can take some of that weight.
  work:
    - At work, this is often the phase when everything is being done for the first time. Your present speed is a poor guide to what the same job takes once it is familiar.
    - In a young project or a new role, too much may be passing through one pair of hands. What feels like a shortage of talent can be a shortage of people to ask.
  decision:
    - In a decision, several questions may be knotted together and posing as one. Usually one of them has to be answered first, and it is often smaller than the rest.
    - When you are choosing, anything new can look worse than it is, because you are comparing its chaotic first month with an arrangement that has had years to settle.
  feeling:
    - Inwardly, this can be an urge to move with no clear idea where. Such restlessness sometimes belongs to a wish so new that you have no words for it yet.
    - As a state of mind, it is often many feelings arriving in one lump. Named separately, the excitement, the fear and the tiredness may each be a manageable size.
  other:
    - In daily life, this can resemble the first night in a new home, with everything present and nothing findable. One corner put in order gives you somewhere to work from.
    - With practical plans, it often points to snags that bunch up at the outset. Extra time for the first stage, and a contact who knows the ropes, can absorb many of them.
counsel:
  - The hexagram sees great promise here, yet advises putting trusted people in place before you fix on a destination.
  - The book’s model here is the weaver, who spends hours separating threads before there is an inch of cloth to show.
unchanging: If you seem to have been starting for a long time, the missing piece may be support, which more effort cannot replace.
relating:
  - Underneath, this may be about something new in your life that is still looking for a place to take root.
  - In the background there may be the strain of having many things half begun, each of them asking to go first.
reflection:
  - What is trying to get started under all this muddle?
  - Which single thread, once freed, would loosen the others?
followups:
  insight: What makes this beginning feel so tangled to me?
  action: How can I gather the support that a new start needs?
lines:
  - stance: hold
    image: someone circling on the spot while local lords are appointed
    theme: securing a base before you travel
    meaning:
      - Hesitation at a threshold can be your good sense noticing that nothing is behind you yet.
      - Early progress often goes downward, like a root, where it is hard to tell from standing still.
    advice: Settle one fixed thing, such as a regular hour or a person to check in with.
    followup: What do I need in place before I set out?
  - stance: hold
    image: suitors mistaken for raiders, and a young woman taking ten years to promise
    theme: saving your promise until you mean it
    meaning:
      - Under strain, even goodwill can feel like an ambush, and relief can be confused with desire.
      - A yes that is given on steady ground carries no hidden debt for having been rescued.
    advice: Ask yourself which offers would still appeal if everything else were going well.
    followup: How can I tell when I am ready to commit?
  - stance: caution
    image: a hunter following deer deep into the woods with no gamekeeper
    theme: halting the chase until you have bearings
    meaning:
      - Something that stays just out of reach can keep you from noticing how far you have strayed.
      - Each glimpse of the prize feels like progress, even while the way home is getting lost.
    advice: Pause the pursuit, and list what you would ask someone who knows this ground.
    followup: What guidance am I missing in the thing I am chasing?
  - stance: seek_help
    image: a team of horses wheeling round, and someone setting off to propose marriage
    theme: asking outright for an ally
    meaning:
      - An invitation that you have only rehearsed looks, from the other side, exactly like no interest.
      - What you lack may be just what someone else has, which makes your request an offer too.
    advice: Draft the request in two sentences, saying what you hope to do together.
    followup: Whom could I invite to join me in this?
  - stance: caution
    image: a rich supply that is being held back
    theme: working on a small scale first
    meaning:
      - Good intentions can outrun the trust needed to receive them, and then a large gesture misfires.
      - A seedling can use a cupful of water, while the whole barrel would wash it out.
    advice: Cut your plan down to what one person could take in this week.
    followup: What is the smallest useful form of what I have to offer?
  - stance: caution
    image: a team of horses wheeling round while tears of blood run down
    gentle_image: a rider whose feelings show while the horses wheel round
    theme: stopping to tend the hurt
    meaning:
      - Another attempt made in exhaustion tends to reopen the wound left by the last one.
      - After many false starts, the danger is of mistaking one blocked road for the whole map.
    advice: Take an evening off from trying, and spend it with someone who is kind to you.
    followup: What comfort do I need after so much trying?
